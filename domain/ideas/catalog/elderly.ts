import type { IdeaContent } from '../idea';

export const ELDERLY_IDEAS: IdeaContent[] = [
  {
    id: 'phone-call',
    minutes: 10,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Phone someone who lives alone',
      postText: 'Phoned someone who lives alone, and we had a good chat.',
      tip: '"What did you have for lunch?" tells you more than "How are you?" Agree on when you will call next.',
    },
    ja: {
      title: 'ひとり暮らしの方に電話しよう',
      postText: 'ひとり暮らしの方に電話をして、おしゃべりしました。',
      tip: '「元気？」より「お昼は何を食べた？」のほうが様子がわかります。次に電話する日も決めておきましょう。',
    },
  },
  {
    id: 'heavy-shopping',
    minutes: 30,
    en: {
      title: 'Fetch heavy shopping for an older neighbour',
      postText: 'Fetched the heavy shopping for an older neighbour.',
      tip: '"I am going anyway" is easy to say yes to. Keep the receipt, and never take their card.',
    },
    ja: {
      title: 'ご近所の重い買い物を引き受けよう',
      postText: 'ご近所の方の重い買い物を手伝いました。',
      tip: '「ついでなので」と言うと頼みやすくなります。精算はレシートで行い、カードは預からないように。',
    },
  },
  {
    id: 'phone-lesson',
    minutes: 30,
    en: {
      title: 'Help an older relative with their phone',
      postText: 'Helped an older relative with their smartphone.',
      tip: 'Teach one thing, and let them do the tapping. Look away when they type a password.',
    },
    ja: {
      title: 'スマホの使い方を教えてあげよう',
      postText: 'スマホの使い方を一緒に練習しました。',
      tip: '一度にひとつだけ、操作は本人の手で。パスワードを入力するときは、画面を見ないようにしましょう。',
    },
  },
  {
    id: 'small-job',
    minutes: 15,
    en: {
      title: 'Do a small job for an older neighbour',
      postText: 'Helped an older neighbour with a small job.',
      tip: 'Take out the newspapers, change a battery, open a jar. Leave anything high up to a professional.',
    },
    ja: {
      title: 'ちょっとした困りごとを手伝おう',
      postText: 'ご近所の方の、ちょっとした困りごとを手伝いました。',
      tip: '古紙を出す、電池を替える、びんを開ける。高い所の作業は、無理せず専門の方に任せましょう。',
    },
  },
  {
    id: 'send-postcard',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Send a postcard to an older friend',
      postText: 'Sent a seasonal postcard to an older friend.',
      tip: 'Write large, with a dark pen. A drawing or a photo gets it a place on the wall.',
    },
    ja: {
      title: '季節のはがきを送ろう',
      postText: '年配の知人に、季節のはがきを送りました。',
      tip: '濃いペンで、大きな字で。絵や写真を添えると、飾って楽しんでもらえます。',
    },
  },
  {
    id: 'heatwave-check',
    minutes: 10,
    months: [6, 7, 8, 9],
    isAtHome: true,
    en: {
      title: 'Check on a neighbour in the heat',
      postText: 'Checked on an older neighbour in the heat.',
      tip: 'Phone, and ask whether the air conditioner is on and what they have drunk. If they sound confused, call 119.',
    },
    ja: {
      title: '暑い日はご近所にひと声かけよう',
      postText: '暑い日だったので、ご近所の方の様子をうかがいました。',
      tip: '電話でも大丈夫。エアコンと水分補給を確かめましょう。受け答えがおかしいときは、すぐ119番へ。',
    },
  },
  {
    id: 'old-stories',
    minutes: 30,
    months: [9, 10],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Ask a grandparent about the old days',
      postText: 'Listened to stories of the old days.',
      tip: 'An old photograph is a good start. Ask before you record them.',
    },
    ja: {
      title: '昔の話を聞かせてもらおう',
      postText: '昔の思い出話を、ゆっくり聞かせてもらいました。',
      tip: '古い写真が1枚あると話がはずみます。録音するときは、ひとこと断ってから。',
    },
  },
  {
    id: 'warm-bathroom',
    minutes: 10,
    months: [11, 12, 1, 2],
    isAtHome: true,
    en: {
      title: 'Remind a parent to warm the bathroom',
      postText: 'Talked with my family about bathing safely in winter.',
      tip: 'A cold changing room strains the heart. Warm it first, and keep the bath to 41°C and ten minutes.',
    },
    ja: {
      title: '冬のお風呂の注意を家族に伝えよう',
      postText: 'ヒートショックの予防について、家族と話しました。',
      tip: '脱衣所と浴室を先に暖めましょう。お湯は41℃以下、つかるのは10分までが目安です。',
    },
  },
];
