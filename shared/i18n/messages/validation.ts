import { defineMessages } from '../defineMessages';

/** Keyed by the issue messages of the schemas in domain/. */
export const validation = defineMessages({
  en: {
    emailRequired: 'Enter your e-mail address.',
    emailInvalid: 'Check the address. It should look like name@example.com.',
    emailMisplacedDot:
      'We cannot send to an address with two dots in a row, or a dot at the start or just before the @. Please use another address.',
    emailMultiple: 'Enter one address only, with a single @.',
    codeInvalid: 'Enter the 6 digits from the e-mail.',

    textMalformed: 'Remove the broken character, which may look like \ufffd.',
    textHasControlCharacter: 'Remove line breaks and hidden characters.',
    textHasTooManyMarks: 'Remove the character with many marks stacked on it.',

    bioTooLong: 'Use 160 characters or fewer.',
    reportIdentityTooLong: 'Use 60 characters or fewer.',
    displayNameTooShort: 'Use at least 2 characters. For a name like 林, try 林さん.',
    displayNameTooLong: 'Use 20 characters or fewer.',

    reportReasonRequired: 'Choose a reason.',
    reportNoteTooLong: 'Use 300 characters or fewer.',

    tipAmountRequired: 'Choose or enter an amount.',
    tipAmountNotInteger: 'Enter whole points as a number, such as 300.',
    tipAmountOutOfRange: 'Enter 1 to 10,000 points.',

    categoryRequired: 'Choose a category.',
    postTextRequired: 'Describe what you did.',
    postTextTooLong: 'Use 500 characters or fewer.',
    placeRequired: 'Choose a place or type its name.',
    placeLabelTooLong: 'Use 40 characters or fewer for the name of the place.',
    minutesRequired: 'Choose how long it took.',
    minutesNotInteger: 'Enter whole minutes as a number, such as 45.',
    minutesOutOfRange: 'Enter 5 to 720 minutes.',

    commentRequired: 'Write a comment first.',
    commentTooLong: 'Use 300 characters or fewer.',

    eventRequired: {
      title: 'Give the event a title.',
      description: 'Say what you will do.',
      meetingPoint: 'Say where to meet.',
      announcement: 'Write your announcement.',
      unit: 'Enter a unit.',
    },
    eventTextTooLong: 'This is too long. Shorten it a little.',
    eventPlaceRequired: 'Choose a town or a station from the search results.',
    eventStartInvalid: 'Choose a start between now and a year from now.',
    eventMinutesInvalid: 'Enter a whole number of minutes from 15 to 720.',
    eventCapacityInvalid: 'Enter a number from 2 to 500, or leave it empty.',
    eventGuestCountInvalid: 'Enter a number from 0 to 9,999.',
    eventAmountInvalid: 'Enter a whole number from 1 to 999,999.',
    eventAdultRequired: 'A host must be 18 or over.',
  },
  ja: {
    emailRequired: 'メールアドレスを入力してください。',
    emailInvalid: '「name@example.com」の形式で入力してください。',
    emailMisplacedDot:
      'ドット（.）が連続する、または先頭や「@」の直前にあるアドレスには送信できません。別のアドレスをお使いください。',
    emailMultiple: '「@」が複数あります。アドレスは1つだけ入力してください。',
    codeInvalid: 'メールに記載された6桁の数字を入力してください。',

    textMalformed: '文字化けした文字（\ufffd など）を削除してください。',
    textHasControlCharacter: '改行や制御文字は使えません。',
    textHasTooManyMarks: '記号がたくさん重なった文字を削除してください。',

    bioTooLong: '160文字以内で入力してください。',
    reportIdentityTooLong: '60文字以内で入力してください。',
    displayNameTooShort: '2文字以上で入力してください。1文字のお名前は「林さん」のようにどうぞ。',
    displayNameTooLong: '20文字以内で入力してください。',

    reportReasonRequired: '理由を選んでください。',
    reportNoteTooLong: '300文字以内で入力してください。',

    tipAmountRequired: '贈る応援ポイントを選ぶか、入力してください。',
    tipAmountNotInteger: '「300」のように、整数で入力してください。',
    tipAmountOutOfRange: '1〜10,000の範囲で入力してください。',

    categoryRequired: 'カテゴリーを選んでください。',
    postTextRequired: '活動の内容を入力してください。',
    postTextTooLong: '500文字以内で入力してください。',
    placeRequired: '場所を選ぶか、名前を入力してください。',
    placeLabelTooLong: '場所の名前は40文字以内で入力してください。',
    minutesRequired: '活動時間を選んでください。',
    minutesNotInteger: '「45」のように、分を整数で入力してください。',
    minutesOutOfRange: '5〜720分の範囲で入力してください。',

    commentRequired: 'コメントを入力してください。',
    commentTooLong: '300文字以内で入力してください。',

    eventRequired: {
      title: 'イベント名を入力してください。',
      description: '内容を入力してください。',
      meetingPoint: '集合場所を入力してください。',
      announcement: '連絡の内容を入力してください。',
      unit: '単位を入力してください。',
    },
    eventTextTooLong: '文字数が多すぎます。短くしてください。',
    eventPlaceRequired: '検索結果から市区町村か駅を選んでください。',
    eventStartInvalid: 'これから1年以内の日時を選んでください。',
    eventMinutesInvalid: '15〜720分の整数で入力してください。',
    eventCapacityInvalid: '2〜500の数字を入力するか、空欄にしてください。',
    eventGuestCountInvalid: '0〜9,999の数字で入力してください。',
    eventAmountInvalid: '1〜999,999の整数で入力してください。',
    eventAdultRequired: '主催できるのは18歳以上の方です。',
  },
});
