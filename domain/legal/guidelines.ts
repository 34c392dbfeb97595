import type { LegalDocument } from './legalDocument';

export const GUIDELINES: LegalDocument = {
  en: [
    {
      heading: 'Post what you really did',
      paragraphs: [
        'Small deeds count. Give the real time that you spent, and use your own photos. Do not invent activities, or use extra accounts to collect likes.',
      ],
    },
    {
      heading: 'Be kind',
      paragraphs: [
        'There is no tolerance for harassment, threats, hate, sexual or violent content, spam or anything illegal. Do not pressure anyone for tips.',
      ],
    },
    {
      heading: 'Protect the people you help',
      paragraphs: [
        'Ask before you post a photo of someone. Leave out names, homes, number plates, and the routes and times of patrols or school walks. Never put yourself in danger for a post.',
      ],
    },
    {
      heading: 'Host responsibly',
      paragraphs: [
        'Meet in a public place, and say what to expect. Do not use an event to sell or recruit, and confirm only the people who came and the time that they spent.',
      ],
    },
    {
      heading: 'Child safety standards',
      paragraphs: [
        'Ichizen forbids child sexual abuse and exploitation in every form, including abuse material, sexualising a minor, grooming, sextortion and trafficking. Do not post a child’s face, name, school or whereabouts without a guardian’s consent.',
        'When we learn of abuse or exploitation, we remove the content, suspend the account and report it to the police. Report a concern from the menu of the post, comment or profile, or write to the contact below, who is also our child safety contact.',
        'If a child is in danger now, call the police on 110. For suspected abuse, call the child guidance line on 189.',
      ],
    },
    {
      heading: 'Reporting and blocking',
      paragraphs: [
        'You can report any post, comment, event or member, and block anyone. The person is not told who reported them. Anything with three open reports is hidden until a moderator reviews it.',
        'Moderators can hide content, which takes back its points, and suspend accounts. To appeal a decision, contact us.',
      ],
    },
  ],
  ja: [
    {
      heading: 'ありのままを投稿しましょう',
      paragraphs: [
        '小さなことでかまいません。実際にかかった時間と、ご自身の写真を使ってください。架空の活動の投稿や、複数のアカウントでいいねを集める行為は禁止です。',
      ],
    },
    {
      heading: '思いやりを大切に',
      paragraphs: [
        '嫌がらせ、脅迫、差別、性的・暴力的な内容、スパム、違法な行為は一切認めません。応援を贈るよう強要することも禁止です。',
      ],
    },
    {
      heading: '助けた相手を守りましょう',
      paragraphs: [
        '人が写った写真は、本人の了承を得てから投稿してください。氏名、自宅、車のナンバー、パトロールや通学の経路と時間は載せないでください。投稿のために危険なことをするのはやめましょう。',
      ],
    },
    {
      heading: '責任をもって主催しましょう',
      paragraphs: [
        '集合は公共の場所にして、活動の内容を正しく伝えてください。イベントを販売や勧誘に使うことは禁止です。出席と活動時間は、実際のとおりに確認してください。',
      ],
    },
    {
      heading: '子どもの安全に関する基準',
      paragraphs: [
        '児童性的虐待コンテンツ、未成年者の性的な描写、グルーミング、性的な脅迫、人身取引など、子どもへの性的虐待と搾取を一切禁止します。保護者の同意なく、子どもの顔、氏名、学校、居場所を投稿しないでください。',
        '虐待や搾取を把握した場合は、コンテンツを削除してアカウントを停止し、警察に通報します。気づいたことは、投稿・コメント・プロフィールのメニューから通報するか、下記の窓口（子どもの安全に関する窓口を兼ねます）へご連絡ください。',
        '子どもに危険が迫っているときは110番へ、虐待が疑われるときは児童相談所虐待対応ダイヤル189へ電話してください。',
      ],
    },
    {
      heading: '通報とブロック',
      paragraphs: [
        '投稿、コメント、イベント、ユーザーはいつでも通報でき、どのユーザーもブロックできます。誰が通報したかは相手に伝わりません。未対応の通報が3件になると、運営スタッフが確認するまで非表示になります。',
        '運営スタッフは、コンテンツの非表示（ポイントも取り消されます）やアカウントの停止を行うことがあります。異議がある場合はお問い合わせください。',
      ],
    },
  ],
};
