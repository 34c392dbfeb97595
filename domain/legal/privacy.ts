import type { LegalDocument } from './legalDocument';

// This describes what the code stores and sends. A change to either needs a change here.
export const PRIVACY: LegalDocument = {
  en: [
    {
      heading: 'In short',
      paragraphs: [
        'We use your information only to run Ichizen and keep it safe. There are no advertisements, analytics or tracking, and we sell nothing about you. You can take part without giving your real name or an e-mail address.',
      ],
    },
    {
      heading: 'What other members see',
      paragraphs: [
        'Your display name, bio, avatar, prefecture, rank, points and activity statistics; when you joined, your account’s status and whether it is verified; your comments; and your posts for “Everyone”, with their photos, place, date and minutes.',
        'A post for “Everyone” is in the feed and the totals of its place’s town and prefecture. Without a place, it is in the prefecture that your profile had when you published it. The town that you choose for Local is stored with your account, and no other member can see it.',
        'A member sees who liked their post or tipped them. Others see only how many likes and tips there were. Anyone who has the web address of a public photo can open it.',
      ],
    },
    {
      heading: 'Private activities and your choices',
      paragraphs: [
        'An activity for “Only me” is stored on our server, and neither members nor moderators can see it or its photos. It earns no points and is in no statistic that others see. If you make a public activity private, others may already have seen it, and a report on it keeps its copy.',
        'In Settings → Privacy you choose who sees new activities, leave the rankings, and turn off comments or tips. Other members can tell whether you are ranked, and whether you accept comments, tips and web sharing.',
        'A real name, school or employer that you enter for an activity report stays on your phone and in the files that you export. We never receive it.',
      ],
    },
    {
      heading: 'Web pages',
      paragraphs: [
        'A public activity has a web page only after you share its link, or turn on “Share my activities on the web”, which is off at first. Anyone with the link then sees your display name and the activity’s category, text, photos, date and minutes, but not its place. The page sets no cookie and asks search engines not to list it.',
        'The page goes when you stop sharing it, or when the activity becomes private, hidden or deleted. We cannot remove a preview that a chat app has already saved.',
      ],
    },
    {
      heading: 'Events',
      paragraphs: [
        'An event is public, also on the web: its texts, place, photo, latest announcement and result, and its host’s display name. When you join, only the host sees your profile among the participants, and when you joined and checked in. A host can put participants’ display names in a report.',
        'We store the time that a host confirms for you. Others see it only on a public post that you make from the event. If a host deletes their account, their events are erased, but participants’ confirmed records and posts keep the event’s title and place, its group name and the host’s display name.',
        'A check-in QR code is read on your phone, and no image is sent. On Android, Google’s ML Kit reads it, and may send Google diagnostics about the scanner.',
      ],
    },
    {
      heading: 'What stays private',
      paragraphs: [
        'Your e-mail address, if you give one, is kept by our sign-in service. Members and moderators never see it.',
        'We also store your notifications and their settings, your language, your routines, whom you block, your phone’s push token, and records of your points, purchases, tips and cash-outs. We never receive card or bank details.',
        'Moderators see reports, with a copy of what was reported. A reported photo stays visible to them for 90 days after you remove it, unless you delete your account. The reported member never learns who sent one. Blocking sends no notice, but the other person may notice that your content is gone.',
      ],
    },
    {
      heading: 'Location and photos',
      paragraphs: [
        'Your exact position never leaves your phone. “Current location” finds the nearest station or municipality on the phone itself, and only the place that you confirm is posted.',
        'Location and camera details are removed from every photo. We receive only the photos that you choose.',
      ],
    },
    {
      heading: 'Preventing abuse',
      paragraphs: [
        'We count requests per account, and per e-mail and IP address. Those addresses, and sign-in codes, are stored for this only in a scrambled form (a keyed hash), and are deleted within a few days. Our hosting provider’s server logs record IP addresses.',
        'Apple’s App Attest or Google’s Play Integrity confirms that the app is genuine. For an iPhone we keep a key of the installation, unconnected to your account, until it has been unused for 180 days.',
      ],
    },
    {
      heading: 'Error reports',
      paragraphs: [
        'When the app crashes or meets an unexpected error, it sends our server the kind of error, where in the program it happened, and the versions of the app and your phone’s system. A report contains nothing that you wrote, no photo and no account id. It stays in our server logs for 30 days.',
      ],
    },
    {
      heading: 'Who handles data for us',
      paragraphs: [
        'Google (Firebase) hosts sign-in, the database and our servers. Our mail provider delivers sign-in codes. Apple and Google deliver push notifications (which can include a name and part of a comment), draw maps and process purchases.',
        'If you connect a payout account, we pass your e-mail address to Stripe, which collects your identity and bank details itself. These companies may process data outside Japan, including in the United States. We disclose data to others only as the law requires, or to protect someone from serious harm.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'The app saves your sign-in, profile, settings, recent timeline and history, photos of private activities, drafts, and unsent posts and comments, so that it works offline. Signing out removes them.',
      ],
    },
    {
      heading: 'Deleting and your rights',
      paragraphs: [
        'Deleting your account in Settings removes your profile, e-mail address, posts, photos, comments and likes. Records of points and payments are kept for accounting, without anything that names you. Uploaded photos that were never used are removed after 30 days.',
        'If you delete your account while it is suspended, we keep the moderators’ decisions and a keyed hash of your e-mail address for a year. That address cannot be used for an account during that time.',
        '“Download my data” in Settings → Privacy gives you your profile, posts, comments, point history, payments and photos. To see or correct other data, stop its use or make a complaint, write to the contact below. Parents and guardians can do so for a child. Our child safety standards are part of the Community Guidelines.',
      ],
    },
  ],
  ja: [
    {
      heading: '基本方針',
      paragraphs: [
        'お預かりする情報は、Ichizenの提供と安全の確保にのみ使います。広告、アクセス解析、トラッキングはなく、情報を販売することもありません。本名やメールアドレスを登録せずに利用できます。',
      ],
    },
    {
      heading: '公開される情報',
      paragraphs: [
        '表示名、自己紹介、アイコン、都道府県、ランク、ポイント、活動の統計、登録日、アカウントの状態と認証の有無、コメント、「みんなに公開」の投稿（写真、場所、日付、活動時間を含む）が公開されます。',
        '「みんなに公開」の投稿は、その場所の市区町村と都道府県のタイムラインや合計に含まれます。場所がない投稿は、公開した時点のプロフィールの都道府県に含まれます。「地元」で選んだまちはアカウントに保存され、ほかのユーザーには表示されません。',
        '誰がいいねや応援を送ったかは、受け取った本人にだけ伝わり、ほかの人には件数のみ表示されます。公開した写真は、そのURLを知っている人なら誰でも開けます。',
      ],
    },
    {
      heading: '「自分のみ」の活動とプライバシー設定',
      paragraphs: [
        '公開範囲が「自分のみ」の活動はサーバーに保存されますが、写真も含め、ほかのユーザーや運営スタッフには表示されません。ポイントはつかず、公開される統計にも含まれません。公開していた活動を「自分のみ」に変えた場合、すでに見た人がいることがあり、通報時の写しも残ります。',
        '設定の「プライバシー」で、新しい活動の公開範囲、ランキングへの表示、コメントや応援の受け付けを選べます。ランキング、コメント、応援、ウェブでのシェアの設定は、ほかのユーザーにもわかります。',
        '活動報告書用に入力した氏名や学校名・勤務先は、端末と書き出したファイルにのみ保存され、サーバーには送信されません。',
      ],
    },
    {
      heading: 'ウェブページ',
      paragraphs: [
        '公開した活動のウェブページは、ご自身でリンクをシェアしたとき、または「ウェブでのシェアを許可する」（初期設定はオフ）をオンにしたときにのみ作られます。リンクを知っている人には、表示名と、活動のカテゴリー、本文、写真、日付、活動時間が表示されます。場所は表示されません。ページはCookieを使わず、検索エンジンに掲載しないよう指定しています。',
        'シェアを停止したとき、活動が「自分のみ」や非表示になったとき、削除されたときは、ページも表示されなくなります。チャットアプリに保存済みのプレビューは削除できません。',
      ],
    },
    {
      heading: 'イベント',
      paragraphs: [
        'イベントの内容、場所、写真、最新の連絡、結果と主催者の表示名は、ウェブを含めて公開されます。参加者のプロフィール、申し込みとチェックインの日時は主催者にのみ表示されます。主催者は、報告書に参加者の表示名を載せることがあります。',
        '主催者が確認した活動時間はサーバーに保存され、イベントから公開投稿をした場合にのみほかの人に表示されます。主催者がアカウントを削除するとイベントは消去されますが、参加者の確認済みの記録と投稿には、イベント名、場所、団体名、主催者の表示名が残ります。',
        'チェックイン用のQRコードは端末内で読み取り、画像は送信しません。AndroidではGoogleのML Kitを使用し、読み取り機能の診断情報がGoogleに送信されることがあります。',
      ],
    },
    {
      heading: '公開されない情報',
      paragraphs: [
        '登録したメールアドレスは認証サービスに保管され、ほかのユーザーや運営スタッフには表示されません。',
        'このほか、通知とその設定、言語、いつもの活動、ブロックした相手、端末のプッシュ通知トークン、ポイント・購入・応援・出金の記録を保存します。カード情報や銀行口座の情報は受け取りません。',
        '通報の内容と対象の写しは運営スタッフが確認します。通報された写真は、削除後も90日間は運営スタッフが確認できます（アカウントを削除した場合を除きます）。誰が通報したかは相手に伝わりません。ブロックは通知されませんが、投稿が見えなくなることで相手が気づく場合があります。',
      ],
    },
    {
      heading: '位置情報と写真',
      paragraphs: [
        '正確な位置情報が端末の外に送られることはありません。「現在地」は端末内で最寄りの駅や市区町村を探し、確認いただいた場所だけを投稿します。',
        'すべての写真から、撮影場所やカメラの情報を取り除きます。送信されるのは、ご自身で選んだ写真だけです。',
      ],
    },
    {
      heading: '不正利用の防止',
      paragraphs: [
        'アカウント、メールアドレス、IPアドレスごとにリクエストの回数を数えます。このためのアドレスと認証コードは、元に戻せない形式（鍵付きハッシュ）でのみ保存し、数日以内に削除します。ホスティング事業者のサーバーログにはIPアドレスが記録されます。',
        '正規のアプリであることを、AppleのApp AttestまたはGoogleのPlay Integrityで確認します。iPhoneでは、アカウントと結び付かないインストールごとの鍵を、最後の利用から180日間保存します。',
      ],
    },
    {
      heading: 'エラーレポート',
      paragraphs: [
        'アプリが異常終了したときや予期しないエラーが起きたときは、エラーの種類、プログラム内の発生箇所、アプリとOSのバージョンをサーバーに送信します。入力した文章、写真、アカウントIDは含まれません。レポートはサーバーログに30日間保存されます。',
      ],
    },
    {
      heading: '外部サービス',
      paragraphs: [
        '認証、データベース、サーバーにはGoogle（Firebase）を、認証コードの送信にはメール配信事業者を利用します。プッシュ通知（表示名やコメントの一部を含みます）の配信、地図の表示、購入の決済はAppleとGoogleが行います。',
        '受け取り口座を登録すると、メールアドレスをStripeに提供します。本人確認情報と口座情報はStripeが直接取得します。これらの事業者は、米国など日本国外でデータを処理することがあります。法令に基づく場合や、重大な危害から人を守る場合を除き、ほかの第三者には提供しません。',
      ],
    },
    {
      heading: '端末に保存する情報',
      paragraphs: [
        'オフラインでも使えるよう、ログイン状態、プロフィール、設定、最近のタイムラインと記録、「自分のみ」の活動の写真、下書き、未送信の投稿とコメントを端末に保存します。ログアウトすると削除されます。',
      ],
    },
    {
      heading: '削除と利用者の権利',
      paragraphs: [
        '設定からアカウントを削除すると、プロフィール、メールアドレス、投稿、写真、コメント、いいねが削除されます。ポイントと決済の記録は、利用者を示す情報を除いて会計のために保管します。アップロード後に使われなかった写真は30日後に削除します。',
        '利用停止中にアカウントを削除した場合は、運営の対応記録とメールアドレスの鍵付きハッシュを1年間保管します。その間、同じアドレスでは登録できません。',
        '設定の「プライバシー」にある「データをダウンロード」から、プロフィール、投稿、コメント、ポイント履歴、支払いの記録、写真を保存できます。そのほかの情報の開示、訂正、利用停止のご請求や苦情は、下記の窓口へご連絡ください。お子さまについては保護者の方からも承ります。子どもの安全に関する基準は、コミュニティガイドラインに定めています。',
      ],
    },
  ],
};
