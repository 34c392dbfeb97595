import type { IdeaContent } from '../idea';

export const PATROL_IDEAS: IdeaContent[] = [
  {
    id: 'watchful-walk',
    minutes: 15,
    en: {
      title: 'Keep an eye on the street as you walk',
      postText: 'Kept an eye on the neighbourhood during my walk.',
      tip: 'Take your usual route in daylight. If something worries you, keep away and call #9110, or 110 in an emergency.',
    },
    ja: {
      title: '散歩のついでに町を見守ろう',
      postText: '散歩をしながら、町の見守りをしました。',
      tip: '明るい時間に、いつもの道で。気になることがあっても近づかず、警察相談専用電話#9110へ。緊急時は110番です。',
    },
  },
  {
    id: 'street-light',
    minutes: 5,
    isAtHome: true,
    en: {
      title: 'Report a street light that is out',
      postText: 'Reported a street light that was out.',
      tip: 'Give the number on the pole, or the nearest address. Many towns take reports through their website or LINE.',
    },
    ja: {
      title: '切れている街灯を役所に知らせよう',
      postText: '切れていた街灯を役所に連絡しました。',
      tip: '柱の管理番号か、近くの住所を伝えましょう。ウェブやLINEで受け付けている自治体もあります。',
    },
  },
  {
    id: 'greet-neighbours',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Say hello to three neighbours',
      postText: 'Said hello to three neighbours.',
      tip: 'A nod is enough. Burglars avoid streets where people notice each other.',
    },
    ja: {
      title: 'ご近所の3人にあいさつをしよう',
      postText: 'ご近所の方3人にあいさつしました。',
      tip: '会釈だけでも十分です。声をかけ合う町は、空き巣に狙われにくくなります。',
    },
  },
  {
    id: 'scam-password',
    minutes: 10,
    isAtHome: true,
    en: {
      title: 'Agree on a family word against scam calls',
      postText: 'Agreed on a family password against scam calls.',
      tip: 'Choose something that only your family knows. Agree to hang up and call back whenever money comes up.',
    },
    ja: {
      title: '詐欺電話に備えて合言葉を決めよう',
      postText: '詐欺電話に備えて、家族で合言葉を決めました。',
      tip: '家族しか知らない言葉にしましょう。お金の話が出たら一度切って、いつもの番号にかけ直す約束も忘れずに。',
    },
  },
  {
    id: 'police-alerts',
    minutes: 5,
    isAtHome: true,
    en: {
      title: 'Pass on a local police alert',
      postText: 'Passed on a local police alert to my family.',
      tip: 'Prefectural police publish alerts by e-mail and app. Share the official link, never a rumour.',
    },
    ja: {
      title: '地域の防犯情報を家族に伝えよう',
      postText: '地域の防犯情報を家族に伝えました。',
      tip: '都道府県警察がメールやアプリで配信しています。うわさではなく、公式の情報をそのまま伝えましょう。',
    },
  },
  {
    id: 'park-check',
    minutes: 15,
    en: {
      title: 'Check a park for broken equipment',
      postText: 'Checked the park for broken benches and equipment.',
      tip: 'Go when it is quiet. Photograph only the damage, and leave the repair to the park office.',
    },
    ja: {
      title: '公園の傷んだ所を見つけよう',
      postText: '公園のベンチや遊具に壊れた所がないか見て回りました。',
      tip: '人の少ない時間に。写真は壊れた所だけを撮り、修理は公園の管理者に任せましょう。',
    },
  },
  {
    id: 'fire-watch',
    minutes: 60,
    months: [12, 1, 2],
    en: {
      title: 'Join the neighbourhood fire watch',
      postText: 'Joined the neighbourhood fire-watch round.',
      tip: 'Go with the neighbourhood association’s group, never alone. Wear something warm and reflective.',
    },
    ja: {
      title: '「火の用心」の夜回りに参加しよう',
      postText: '町内の「火の用心」の夜回りに参加しました。',
      tip: 'ひとりでは回らず、町内会のみなさんと一緒に。防寒着と反射材を忘れずに。',
    },
  },
  {
    id: 'holiday-watch',
    minutes: 5,
    months: [1, 5, 8, 12],
    en: {
      title: 'Watch the home of a neighbour who is away',
      postText: 'Kept an eye on a neighbour’s home over the holidays.',
      tip: 'Offer before they leave, and look from the street. Post only once they are back, without the place.',
    },
    ja: {
      title: '帰省中のお隣の家を気にかけよう',
      postText: '連休のあいだ、ご近所の家を気にかけました。',
      tip: '出かける前に声をかけ、道から様子を見るだけで十分です。投稿は帰宅されてから、場所を付けずに。',
    },
  },
];
