import type { LegalDocument } from './legalDocument';

export const TERMS: LegalDocument = {
  en: [
    {
      heading: 'Using Ichizen',
      paragraphs: [
        'These terms are an agreement between you and the operator named below (“we”). By using Ichizen you accept them and the Community Guidelines. If you are under 18, you need a parent’s or guardian’s consent, also for each purchase.',
        'We do not tolerate objectionable content or abusive behaviour. We may hide content, take back its points, and suspend accounts that break these terms. A suspended account’s balances are frozen.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'An anonymous account can be used only on the phone that created it. Signing out deletes it. If you remove the app or lose the phone before linking an e-mail address, we cannot restore it. Accounts cannot be merged, sold or shared.',
        'You can delete your account in Settings once any cash-out or payment has finished. Remaining points are forfeited.',
      ],
    },
    {
      heading: 'Your content and activities',
      paragraphs: [
        'What you post stays yours. You confirm that you have the right to post it, and allow us to store, resize and show it, free of charge, in order to run Ichizen.',
        'We do not organise or supervise your activities. Follow the law and take care of your own safety.',
      ],
    },
    {
      heading: 'Events',
      paragraphs: [
        'A host must be 18 or over and have a verified e-mail address. The host runs the event, and is responsible for its permits, insurance and safety. If you are under 18, ask a parent or guardian before you join.',
        '“Confirmed” time is the statement of the host whom it names. We check neither hosts nor attendance.',
      ],
    },
    {
      heading: 'Points and tips',
      paragraphs: [
        'Points from activities and likes decide your rank. They have no cash value and cannot be bought.',
        'Support points are bought through the App Store or Google Play, do not expire, and can only be spent on tips. They cannot be cashed out, and a tip cannot be taken back. Refunds follow the store’s rules and the law; a refund removes the points that it covers.',
      ],
    },
    {
      heading: 'Cashing out',
      paragraphs: [
        'Tips that you receive can be cashed out from 1,000 points, at 1 yen a point, less a 10% fee. You need a verified e-mail address and a Stripe payout account, to which Stripe’s terms apply. The transfer follows a waiting period, whose end is shown before you confirm. If a purchase behind your tips is refunded, we may hold or cancel the cash-out. Any tax is your responsibility.',
      ],
    },
    {
      heading: 'Liability, changes and law',
      paragraphs: [
        'Ichizen may be interrupted, changed or ended. Unless we act intentionally or with gross negligence, we are liable only for ordinary, direct damage. Nothing here limits your rights under consumer law.',
        'We announce changes to these terms before they take effect. The law of Japan applies.',
      ],
    },
  ],
  ja: [
    {
      heading: 'ご利用にあたって',
      paragraphs: [
        '本規約は、利用者と下記の運営者との間の契約です。Ichizenを利用すると、本規約とコミュニティガイドラインに同意したものとします。18歳未満の方は、利用と購入のそれぞれに保護者の同意が必要です。',
        '不適切なコンテンツや迷惑行為は一切認めません。違反があった場合、運営者はコンテンツの非表示、ポイントの取り消し、アカウントの停止を行うことがあります。停止中は残高を利用できません。',
      ],
    },
    {
      heading: 'アカウント',
      paragraphs: [
        'メールアドレス未登録のアカウントは、作成した端末でのみ使えます。ログアウトすると削除されます。登録前にアプリの削除や端末の紛失があった場合は復元できません。アカウントの統合、売買、共有はできません。',
        '出金や支払いの手続き中でなければ、設定からアカウントを削除できます。残っているポイントは失効します。',
      ],
    },
    {
      heading: '投稿と活動',
      paragraphs: [
        '投稿の権利は利用者に帰属します。利用者は投稿する権利があることを保証し、運営者がサービスの提供のために無償で保存、サイズ変更、表示することを許諾します。',
        '運営者は利用者の活動を主催・監督しません。法令を守り、ご自身の安全に注意して活動してください。',
      ],
    },
    {
      heading: 'イベント',
      paragraphs: [
        'イベントを主催できるのは、メールアドレスを認証した18歳以上の方です。運営、必要な許可、保険、安全の確保は主催者の責任で行ってください。18歳未満の方は、保護者の同意を得て参加してください。',
        '「確認済み」の活動時間は、表示されている主催者の申告によるものです。運営者は主催者や出席の事実を確認しません。',
      ],
    },
    {
      heading: 'ポイントと応援',
      paragraphs: [
        '活動といいねで得るポイントはランクを決めるもので、金銭的な価値はなく、購入もできません。',
        '応援ポイントはApp StoreまたはGoogle Playで購入でき、有効期限はありません。ほかの利用者に送ること（以下「応援」）にのみ使え、出金はできません。送った応援は取り消せません。返金は各ストアの規定と法令に従い、返金された分のポイントは差し引かれます。',
      ],
    },
    {
      heading: '出金',
      paragraphs: [
        '応援で受け取ったポイントは1,000ポイントから、1ポイント1円で出金できます（手数料10%）。メールアドレスの認証とStripeの受け取り口座が必要で、Stripeの規約も適用されます。送金は待機期間のあとに行い、予定日は申請の確定前に表示します。応援に使われたポイントの購入が返金された場合、出金を保留または取り消すことがあります。税金の申告と納付はご自身で行ってください。',
      ],
    },
    {
      heading: '責任、変更、準拠法',
      paragraphs: [
        'サービスは中断、変更、終了することがあります。運営者に故意または重大な過失がある場合を除き、運営者の責任は通常かつ直接の損害に限ります。本規約は、消費者保護法令に基づく権利を制限しません。',
        '本規約を変更するときは、効力が生じる前にお知らせします。本規約には日本法を適用します。',
      ],
    },
  ],
};
