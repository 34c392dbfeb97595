import { defineMessages } from '../defineMessages';

export const auth = defineMessages({
  en: {
    tagline: 'One good deed a day',
    introduction: 'Share what you did for your town,\nand cheer on the heroes next door.',
    continueAnonymously: 'Continue anonymously',
    signInWithEmail: 'Sign in with e-mail',

    addressTitle: 'Enter your e-mail address',
    signInMessage: 'We will send you a 6-digit code.\nNew here? It creates your account.',
    linkMessage: 'We will send you a 6-digit code.\nYou keep your posts, points and rank.',
    addressPrivacy: 'No other member or moderator can see it.',
    email: 'E-mail address',
    sendCode: 'Send code',

    codeTitle: 'Check your e-mail',
    codeMessage: 'Enter the 6-digit code that we sent to',
    code: '6-digit code',
    verifyCode: 'Verify',
    resendCountdown: 'Send a new code in {{seconds}} s',
    resendCode: 'Send a new code',
    changeAddress: 'Use another address',
    deliveryHint: 'The code works for 10 minutes. If it has not arrived, look in your spam folder.',

    linkEmail: 'Link an e-mail address',
    linkedTitle: 'Your address is linked',
    linkedMessage: 'You can now sign in on any phone, tip heroes and cash out.',
    takenTitle: 'This address is in use',
    takenMessage: 'Accounts cannot be merged. Use another address, or switch to the account of',
    switchWarningTitle: 'If you switch',
    switchAccount: 'Switch and lose this account',

    switched: 'You are now signed in as {{email}}.',
    switchInterrupted:
      'Your old account is deleted, but the sign-in did not finish. Please sign in with e-mail.',
    endReasons: {
      deleted: 'Your account has been deleted, and its data is now removed from this phone.',
      linked:
        'Your address was linked. Sign in with it to continue. Your posts and points are kept.',
      expired: 'You were signed out. Sign in with e-mail to continue.',
    },
    promptTitle: 'Verify your e-mail address first',
    promptMessages: {
      event: 'Hosts need a verified account, so that people can rely on them. It takes a minute.',
      tip: 'Tips need a verified account. It takes a minute, and you keep all your points.',
      shop: 'This keeps the points you buy safe if you change phones. It takes a minute.',
      earnings: 'Tips are kept for you. Verify an address to cash them out.',
    },
    promptAction: 'Verify e-mail address',

    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    linkedWarning: 'You can sign in again with your e-mail address at any time.',
    unlinkedWarning_zero:
      'This account has no e-mail address, so you cannot sign in to it again. You will lose it for good, with everything in it.',
    unlinkedWarning_one:
      'This account has no e-mail address, so you cannot sign in to it again. You will lose it for good, with its posts and {{count, number}} point.',
    unlinkedWarning_other:
      'This account has no e-mail address, so you cannot sign in to it again. You will lose it for good, with its posts and {{count, number}} points.',
    keepAccountHint: 'To keep the account, link an e-mail address first.',
    tipsWarning: 'You will also lose the ¥{{yen, number}} in tips that you have received.',
    unknownTipsWarning: 'You will also lose any tips that you have received.',
    draftWarning: 'Your draft and unsent comments will be discarded.',
    unsentWarning_one: '{{count}} post has not been uploaded yet and will be discarded.',
    unsentWarning_other: '{{count}} posts have not been uploaded yet and will be discarded.',
    confirmSignOut: 'Yes, sign out',
    confirmDataLoss: 'Sign out and lose data',
    leaveSetup: 'Use another account',

    rejectedTitle: 'We could not verify this device',
    rejectedMessage:
      'To keep points and tips fair, Ichizen runs only as the official app. Your account and unsent posts are kept.',
    recoverySteps: {
      store: 'Update Ichizen in the app store.',
      system: 'Install your phone’s system updates.',
      device: 'Use a phone that is not rooted or jailbroken.',
    },
  },
  ja: {
    tagline: '一日一善、はじめよう',
    introduction: 'まちのためにしたことをシェアして、\n身近なヒーローを応援しよう。',
    continueAnonymously: '登録せずにはじめる',
    signInWithEmail: 'メールでログイン',

    addressTitle: 'メールアドレスを入力',
    signInMessage: '6桁の認証コードをお送りします。\nはじめての方もこちらからどうぞ。',
    linkMessage: '6桁の認証コードをお送りします。\n投稿やポイントはそのままです。',
    addressPrivacy: 'アドレスは、ほかのユーザーにも運営スタッフにも表示されません。',
    email: 'メールアドレス',
    sendCode: 'コードを送信',

    codeTitle: 'メールをご確認ください',
    codeMessage: '次の宛先に認証コードを送りました。',
    code: '6桁の認証コード',
    verifyCode: '認証する',
    resendCountdown: 'あと{{seconds}}秒で再送信できます',
    resendCode: 'コードを再送信',
    changeAddress: '別のアドレスを使う',
    deliveryHint:
      'コードの有効期限は10分です。届かないときは、迷惑メールフォルダや受信設定をご確認ください。',

    linkEmail: 'メールアドレスを登録',
    linkedTitle: '登録が完了しました',
    linkedMessage: 'ほかの端末でもログインでき、\n応援や出金も使えます。',
    takenTitle: '登録済みのアドレスです',
    takenMessage:
      'アカウントは統合できません。\n別のアドレスを使うか、次のアカウントに切り替えてください。',
    switchWarningTitle: '切り替える前にご確認ください',
    switchAccount: 'データを破棄して切り替える',

    switched: '{{email}}でログインしました。',
    switchInterrupted:
      '元のアカウントは削除されましたが、ログインが完了しませんでした。メールでログインしてください。',
    endReasons: {
      deleted: 'アカウントが削除されたため、この端末のデータも消去しました。',
      linked:
        'メールアドレスの登録は完了しています。メールでログインしてください。投稿やポイントはそのままです。',
      expired: 'ログアウトされました。続けるには、メールでログインしてください。',
    },
    promptTitle: 'メール認証が必要です',
    promptMessages: {
      event: '安心して参加してもらうため、主催にはメールアドレスの認証が必要です。',
      tip: '応援を贈るには、メールアドレスを認証してください。ポイントはそのまま残ります。',
      shop: '認証しておくと、購入した応援ポイントを機種変更後もそのまま使えます。',
      earnings: '届いた応援ポイントは保管されています。メールアドレスを認証すると出金できます。',
    },
    promptAction: 'メールアドレスを認証',

    signOut: 'ログアウト',
    signOutTitle: 'ログアウトしますか？',
    linkedWarning: 'メールアドレスで、いつでもログインし直せます。',
    unlinkedWarning_zero:
      'メールアドレスが未登録のため、このアカウントには戻れません。データもすべて削除されます。',
    unlinkedWarning_other:
      'メールアドレスが未登録のため、このアカウントには戻れません。投稿と{{count, number}} ptも削除されます。',
    keepAccountHint: 'アカウントを残すには、先にメールアドレスを登録してください。',
    tipsWarning: '受け取った応援（{{yen, number}}円分）も出金できなくなります。',
    unknownTipsWarning: '受け取った応援がある場合は、出金できなくなります。',
    draftWarning: '下書きや未送信のコメントは破棄されます。',
    unsentWarning_other: '送信待ちの投稿{{count}}件は破棄されます。',
    confirmSignOut: 'ログアウトする',
    confirmDataLoss: '破棄してログアウト',
    leaveSetup: '別のアカウントを使う',

    rejectedTitle: '端末を確認できません',
    rejectedMessage: '正規のアプリでのみ利用できます。\nアカウントと未送信の投稿は残っています。',
    recoverySteps: {
      store: 'ストアでアプリを更新する',
      system: '端末のシステムを更新する',
      device: 'root化や脱獄をしていない端末を使う',
    },
  },
});
