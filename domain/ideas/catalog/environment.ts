import type { IdeaContent } from '../idea';

export const ENVIRONMENT_IDEAS: IdeaContent[] = [
  {
    id: 'weed-flower-bed',
    minutes: 20,
    months: [3, 4, 5, 6, 9, 10],
    isChildFriendly: true,
    en: {
      title: 'Weed a roadside flower bed',
      postText: 'Weeded a roadside flower bed.',
      tip: 'Ask whoever looks after it first, and work from the pavement. Roots come out easily the day after rain.',
    },
    ja: {
      title: '道ばたの花壇の草取りをしよう',
      postText: '道ばたの花壇の草取りをしました。',
      tip: '管理している方にひと声かけて、歩道側から。雨の翌日は根まで楽に抜けます。',
    },
  },
  {
    id: 'uchimizu',
    minutes: 10,
    months: [7, 8],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Cool the street with uchimizu',
      postText: 'Sprinkled water to cool the street.',
      tip: 'Use bath water or rainwater, in the morning or evening. At noon it only adds to the humidity.',
    },
    ja: {
      title: '打ち水で通りを涼しくしよう',
      postText: '家の前に打ち水をしました。',
      tip: 'お風呂の残り湯や雨水を使って、朝か夕方に。日中にまくと、かえって蒸し暑くなります。',
    },
  },
  {
    id: 'recycle-cartons',
    minutes: 10,
    isChildFriendly: true,
    en: {
      title: 'Take cartons and trays back to the shop',
      postText: 'Took cartons and food trays to the recycling box.',
      tip: 'Rinse, open and dry them first. Most supermarkets have a box by the entrance.',
    },
    ja: {
      title: '紙パックとトレーを回収箱へ届けよう',
      postText: '紙パックと食品トレーを回収箱に持っていきました。',
      tip: '洗って、開いて、乾かしてから。回収箱は多くのスーパーの入口にあります。',
    },
  },
  {
    id: 'front-of-shelf',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Buy from the front of the shelf',
      postText: 'Chose food from the front of the shelf, so that less is thrown away.',
      tip: 'If you will eat it today, take the one with the nearest date.',
    },
    ja: {
      title: 'すぐ食べるものは「てまえどり」に',
      postText: '食品ロスを減らすため、棚の手前から選びました。',
      tip: '今日食べるものなら、期限の近いものから選びましょう。',
    },
  },
  {
    id: 'use-leftovers',
    minutes: 30,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Cook a meal from what is left in the fridge',
      postText: 'Cooked a meal from leftovers, and threw nothing away.',
      tip: 'Miso soup and fried rice take almost any vegetable. Start with whatever is oldest.',
    },
    ja: {
      title: '冷蔵庫の残りもので一品つくろう',
      postText: '冷蔵庫の残りもので一品つくり、食材を使い切りました。',
      tip: 'みそ汁やチャーハンなら、たいていの野菜が合います。古いものから使いましょう。',
    },
  },
  {
    id: 'pass-on-clothes',
    minutes: 30,
    isAtHome: true,
    en: {
      title: 'Pass on clothes that you no longer wear',
      postText: 'Sorted out clothes to pass on.',
      tip: 'Wash them and empty the pockets. Check what the collection accepts before you pack.',
    },
    ja: {
      title: '着なくなった服を次の人へ回そう',
      postText: '着なくなった服を、リユースに出せるようまとめました。',
      tip: '洗濯して、ポケットの中を確認。回収先が受け付けている品目も調べておきましょう。',
    },
  },
  {
    id: 'green-curtain',
    minutes: 30,
    months: [4, 5, 6],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Plant a green curtain for summer',
      postText: 'Planted a green curtain for the summer.',
      tip: 'Bitter gourd and morning glory climb fast. Tie the net firmly, and keep a balcony’s escape hatch clear.',
    },
    ja: {
      title: '緑のカーテンを植えよう',
      postText: '夏に向けて、緑のカーテンを植えました。',
      tip: 'ゴーヤやアサガオがよく伸びます。ネットはしっかり固定し、ベランダの避難経路はふさがないように。',
    },
  },
  {
    id: 'stop-draughts',
    minutes: 20,
    months: [11, 12, 1, 2],
    isAtHome: true,
    en: {
      title: 'Stop a draught and turn the heating down',
      postText: 'Sealed a draughty window, so that we need less heating.',
      tip: 'Gap tape and floor-length curtains do most of the work. Keep the room at 18°C or more, and air it regularly.',
    },
    ja: {
      title: 'すきま風を防いで暖房を節約しよう',
      postText: '窓のすきま風を防いで、暖房を節約しました。',
      tip: 'すきまテープと床まで届くカーテンが効果的です。室温は18℃以上を保ち、換気も忘れずに。',
    },
  },
];
