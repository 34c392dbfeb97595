import type { IdeaContent } from '../idea';

export const DISASTER_IDEAS: IdeaContent[] = [
  {
    id: 'shelter-route',
    minutes: 30,
    isChildFriendly: true,
    en: {
      title: 'Check your shelter route',
      postText: 'Walked the route to our evacuation shelter.',
      tip: 'Go on a fine day, and note block walls and underpasses. The shelter for floods may differ from the one for earthquakes.',
    },
    ja: {
      title: '避難所までの道を歩いてみよう',
      postText: '避難所までの道を歩いて確かめました。',
      tip: '晴れた日に、ブロック塀やアンダーパスの位置を確認。地震と水害で避難先が違うこともあります。',
    },
  },
  {
    id: 'hazard-map',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Read the hazard map with your family',
      postText: 'Read the hazard map with my family.',
      tip: 'Look up home, school and work. Agree on one meeting place, down to the gate.',
    },
    ja: {
      title: '家族でハザードマップを見よう',
      postText: '家族でハザードマップを確認しました。',
      tip: '自宅、学校、職場の3か所を調べます。集合場所は「小学校の正門」のように細かく決めましょう。',
    },
  },
  {
    id: 'rolling-stock',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Check your emergency food and water',
      postText: 'Checked our emergency food and water.',
      tip: 'Keep three litres a person a day, for at least three days, and portable toilets. Eat the oldest food and replace it.',
    },
    ja: {
      title: '非常食と水の期限を確かめよう',
      postText: '非常食と水の期限を確かめました。',
      tip: '水は1人1日3リットルを最低3日分。携帯トイレも必要です。古いものから食べて、買い足しましょう。',
    },
  },
  {
    id: 'secure-furniture',
    minutes: 45,
    isAtHome: true,
    en: {
      title: 'Secure a piece of furniture for someone',
      postText: 'Secured furniture against earthquakes.',
      tip: 'Start in the bedroom, and work in pairs. Moving heavy things to the lowest shelf helps too.',
    },
    ja: {
      title: '家具の転倒防止を手伝おう',
      postText: '地震に備えて、家具を固定しました。',
      tip: 'まずは寝室から、2人で作業しましょう。重いものを下の段に移すだけでも効果があります。',
    },
  },
  {
    id: 'message-dial',
    minutes: 10,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Teach someone the 171 message line',
      postText: 'Went through the 171 disaster message line with my family.',
      tip: 'Agree on which phone number you will all use. You can practise on the 1st and 15th of each month.',
    },
    ja: {
      title: '災害用伝言ダイヤル171を伝えよう',
      postText: '災害用伝言ダイヤル171の使い方を家族と確認しました。',
      tip: 'どの電話番号で録音するか決めておきましょう。毎月1日と15日には体験利用ができます。',
    },
  },
  {
    id: 'relief-fund',
    minutes: 5,
    isAtHome: true,
    en: {
      title: 'Give to an official relief fund',
      postText: 'Gave to a disaster relief fund.',
      tip: 'Use the website of the Red Cross, the Community Chest or the town itself. Money helps more than parcels.',
    },
    ja: {
      title: '被災地に義援金を送ろう',
      postText: '被災地への義援金に協力しました。',
      tip: '日本赤十字社、共同募金会、自治体の公式サイトから。個人で物資を送るより、確実に役立ちます。',
    },
  },
  {
    id: 'typhoon-balcony',
    minutes: 15,
    months: [7, 8, 9, 10],
    isAtHome: true,
    en: {
      title: 'Clear your balcony for typhoon season',
      postText: 'Cleared the balcony, ready for typhoons.',
      tip: 'Do it on a calm day: bring in pots and poles, and clear the drain. Stay indoors once the wind rises.',
    },
    ja: {
      title: '台風に備えてベランダを片づけよう',
      postText: '台風に備えて、ベランダを片づけました。',
      tip: '風のない日に、植木鉢や物干しざおを片づけ、排水口も掃除します。風が出てきたら外には出ないでください。',
    },
  },
  {
    id: 'smoke-alarm',
    minutes: 5,
    months: [11, 12, 1, 2, 3],
    isAtHome: true,
    en: {
      title: 'Test a smoke alarm',
      postText: 'Tested our smoke alarms.',
      tip: 'Press the button or pull the cord. Replace an alarm that is ten years old.',
    },
    ja: {
      title: '火災警報器を点検しよう',
      postText: '住宅用火災警報器を点検しました。',
      tip: 'ボタンを押すか、ひもを引いて音を確認します。設置から10年たったら交換しましょう。',
    },
  },
];
