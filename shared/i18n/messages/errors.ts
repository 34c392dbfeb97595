import type { ErrorCode } from '@/domain/api/errors';
import { defineMessages } from '../defineMessages';

export const errors = defineMessages<Record<ErrorCode, string>>({
  en: {
    offline: 'You are offline. Reconnect and try again.',
    unreachable: 'We could not reach Ichizen. Check your connection and try again.',
    'outcome-unknown':
      'We could not confirm the result. Check your connection. It is safe to try again.',
    'storage-failed': 'This could not be saved on your phone. Free up some storage and try again.',
    'queued-post-damaged':
      'Part of this saved post could not be read. Tap Edit to check it and send it.',

    internal: 'Something went wrong on our side. Please try again.',
    'update-required':
      'This version of Ichizen could not finish this. Update the app and try again.',
    'invalid-input': 'Some of the details are not valid. Check them and try again.',
    'rate-limited': 'You have reached the limit for now. Please try again later.',
    'id-conflict': 'This could not be saved. Please start again.',
    'change-superseded': 'You changed this again later, so we kept the newer change.',
    'provider-unavailable': 'This service is unavailable right now. Please try again later.',

    unauthenticated: 'We could not confirm your sign-in. Restart the app and try again.',
    'permission-denied': 'You do not have permission to do that.',
    'profile-required': 'Set up your profile first.',
    'email-required': 'Verify your e-mail address first.',
    'account-suspended': 'Your account is suspended.',
    'address-banned':
      'This address belonged to a suspended account. It cannot be used for a year after the deletion.',
    'account-deleted': 'This account has been deleted.',

    'photo-invalid': 'That file could not be read as a photo. Choose another one.',
    'photo-too-large': 'That photo is too large. Choose one of up to 5 MB and 25 megapixels.',
    'photo-missing': 'A photo is no longer available. Add it again.',
    'code-already-sent': 'A code is on its way. You can ask for another in {{seconds}} s.',
    'code-requests-exceeded': 'Too many codes have been requested. Try again in {{minutes}} min.',
    'code-incorrect': 'That code is not right. Tries left: {{remainingCount}}.',
    'code-expired': 'This code has expired or has already been used. Send a new code.',
    'code-attempts-exceeded': 'Too many wrong tries. Wait a moment, then send a new code.',
    'mail-not-sent': 'We could not send the e-mail. Check the address, or try again later.',
    'email-already-linked': 'This account already has an e-mail address.',
    'challenge-invalid': 'The device check took too long. Please try again.',
    'device-rejected': 'This device did not pass the check.',

    'insufficient-balance': 'You do not have enough points.',
    'self-tip': 'You cannot tip yourself.',
    'recipient-unavailable': 'This person cannot receive tips right now.',
    'tip-already-sent':
      'Your earlier tip of {{amount, number}} went through. Send again only if you want to add another.',
    'receipt-invalid': 'The store could not confirm this purchase.',
    'receipt-account-mismatch': 'This purchase belongs to another account.',
    'test-purchase-refused': 'Test purchases do not add points to this account.',
    'reviewer-restricted': 'Review accounts can tip only each other, and cannot cash out.',
    'payout-account-required': 'Finish setting up your payout account first.',
    'payout-pending': 'A cash-out is in progress. Wait until it has finished.',
    'purchase-pending':
      'A purchase is waiting for your payment. Pay or cancel it in the store first.',

    'post-unavailable': 'This activity is no longer available.',
    'post-hidden': 'This activity is hidden, so it cannot be edited.',
    'activity-date-out-of-range': 'Choose today or one of the 7 days before it.',
    'queued-post-expired': 'This post has waited over 30 days. Choose a new date to send it.',
    'self-like': 'You cannot like your own activity.',
    'comments-disabled': 'The author has turned off comments.',
    'tips-disabled': 'This member has turned off tips. No points were sent.',
    'comment-unavailable': 'This comment is no longer available.',
    blocked: 'You cannot interact with this person.',
    'blocked-term': '“{{term}}” is not allowed on Ichizen. Reword it and try again.',
    'self-report': 'You cannot report yourself.',
    'already-reported': 'You have already reported this. A moderator will review it.',
    'report-dismissed': 'A moderator has reviewed your earlier report and found no violation.',
    'report-target-unavailable': 'This has already been hidden or removed.',
    'case-changed': 'This item has changed since it loaded. Check its latest state.',

    'event-unavailable': 'This event is no longer available.',
    'event-hidden': 'This event is hidden from others, so it cannot be changed.',
    'event-closed': 'This event is over or was cancelled.',
    'event-full': 'The last place has just been taken.',
    'event-not-started': 'You can finish the event once it has started.',
    'event-start-out-of-range': 'Choose a start between now and a year from now.',
    'event-capacity-too-low':
      '{{participantCount}} people are going, so the capacity cannot be lower.',
    'participant-removed': 'The host took you off this event, so you cannot join it again.',
    'participant-unavailable':
      'Someone you ticked has left the event. Count them under “Without the app”.',
    'check-in-closed': 'Check-in is not open right now.',
    'check-in-code-incorrect': 'That is not this event’s code. Tries left: {{remainingCount}}.',
    'check-in-attempts-exceeded': 'Too many wrong codes. Ask the host to tick your name.',
  },
  ja: {
    offline: 'オフラインです。接続してからお試しください。',
    unreachable: '接続できません。通信状況をご確認ください。',
    'outcome-unknown': '結果を確認できませんでした。通信状況を確認して、もう一度お試しください。',
    'storage-failed': '端末に保存できませんでした。空き容量を確保して、もう一度お試しください。',
    'queued-post-damaged':
      '保存した投稿の一部を読み込めませんでした。「編集」で内容を確認して送信してください。',

    internal: '問題が発生しました。もう一度お試しください。',
    'update-required': 'このバージョンでは完了できませんでした。アプリを更新してお試しください。',
    'invalid-input': '入力内容に誤りがあります。確認してもう一度お試しください。',
    'rate-limited': '操作回数の上限に達しました。時間をおいてお試しください。',
    'id-conflict': '保存できませんでした。最初からやり直してください。',
    'change-superseded': 'あとから同じ項目を変更しているため、新しいほうの内容を残しました。',
    'provider-unavailable': '現在この機能はご利用いただけません。時間をおいてお試しください。',

    unauthenticated: 'ログイン状態を確認できませんでした。アプリを再起動してください。',
    'permission-denied': 'この操作を行う権限がありません。',
    'profile-required': '先にプロフィールを設定してください。',
    'email-required': '先にメールアドレスを認証してください。',
    'account-suspended': 'このアカウントは利用停止中です。',
    'address-banned': '利用停止中に削除されたアカウントのアドレスです。削除から1年間は使えません。',
    'account-deleted': 'このアカウントは削除されました。',

    'photo-invalid': '写真として読み込めないファイルです。別の写真を選んでください。',
    'photo-too-large': '写真が大きすぎます。5MB・2,500万画素までの写真を選んでください。',
    'photo-missing': '写真が見つかりません。もう一度追加してください。',
    'code-already-sent': 'コードは送信済みです。再送信は{{seconds}}秒後にできます。',
    'code-requests-exceeded':
      'コードの送信回数が上限に達しました。{{minutes}}分後にお試しください。',
    'code-incorrect': 'コードが正しくありません。あと{{remainingCount}}回入力できます。',
    'code-expired': 'このコードは期限切れか、使用済みです。コードを再送信してください。',
    'code-attempts-exceeded':
      '入力回数の上限に達しました。少し待ってから、コードを再送信してください。',
    'mail-not-sent':
      'メールを送信できませんでした。アドレスを確認するか、時間をおいてお試しください。',
    'email-already-linked': 'このアカウントはメールアドレスを登録済みです。',
    'challenge-invalid': '端末の確認が時間切れになりました。もう一度お試しください。',
    'device-rejected': 'この端末は確認の条件を満たしていません。',

    'insufficient-balance': '応援ポイントが足りません。',
    'self-tip': '自分に応援は贈れません。',
    'recipient-unavailable': 'このユーザーは現在、応援を受け取れません。',
    'tip-already-sent':
      '先ほどの{{amount, number}}応援ポイントは送信済みです。追加で贈る場合のみ、もう一度送信してください。',
    'receipt-invalid': 'ストアで購入を確認できませんでした。',
    'receipt-account-mismatch': 'この購入は別のアカウントで行われたものです。',
    'test-purchase-refused': 'このアカウントでは、テスト購入で応援ポイントは追加されません。',
    'reviewer-restricted':
      '審査用アカウントの応援は審査用アカウント同士に限られ、出金はできません。',
    'payout-account-required': '先に受け取り口座の設定を完了してください。',
    'payout-pending': '出金の手続き中です。完了するまでお待ちください。',
    'purchase-pending':
      '支払い待ちの購入があります。先にストアで支払うか、キャンセルしてください。',

    'post-unavailable': 'この活動は表示できなくなりました。',
    'post-hidden': 'この活動は非表示のため、編集できません。',
    'activity-date-out-of-range': '過去7日以内の日付を選んでください。',
    'queued-post-expired': '作成から30日を過ぎています。日付を選び直して送信してください。',
    'self-like': '自分の活動にはいいねできません。',
    'comments-disabled': '投稿者はコメントを受け付けていません。',
    'tips-disabled': 'この方は応援を受け付けていません。応援ポイントは使われていません。',
    'comment-unavailable': 'このコメントは表示できなくなりました。',
    blocked: 'このユーザーとはやりとりできません。',
    'blocked-term': '「{{term}}」は使用できない言葉です。書き直してください。',
    'self-report': '自分自身は通報できません。',
    'already-reported': 'すでに通報済みです。運営スタッフが確認します。',
    'report-dismissed': '以前の通報を運営スタッフが確認し、違反はないと判断しました。',
    'report-target-unavailable': 'この内容はすでに非表示または削除されています。',
    'case-changed': 'この項目は読み込み後に更新されました。最新の状態をご確認ください。',

    'event-unavailable': 'このイベントは表示できなくなりました。',
    'event-hidden': '非表示中のイベントは変更できません。',
    'event-closed': 'このイベントは終了したか、中止になりました。',
    'event-full': 'たった今、定員に達しました。',
    'event-not-started': '開始時刻を過ぎると終了できます。',
    'event-start-out-of-range': 'これから1年以内の日時を選んでください。',
    'event-capacity-too-low':
      '{{participantCount}}人が参加予定のため、定員をそれより少なくできません。',
    'participant-removed': '主催者が参加を取り消したため、このイベントには参加できません。',
    'participant-unavailable':
      '出席にした方は参加を取り消していました。「アプリなしの参加者」に加えてください。',
    'check-in-closed': 'いまはチェックインの受付時間外です。',
    'check-in-code-incorrect': 'コードが違います。あと{{remainingCount}}回入力できます。',
    'check-in-attempts-exceeded':
      '入力回数の上限に達しました。主催者に出席をつけてもらってください。',
  },
});
