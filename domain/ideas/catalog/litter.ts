import type { IdeaContent } from '../idea';

export const LITTER_IDEAS: IdeaContent[] = [
  {
    id: 'five-pieces',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Pick up five pieces of litter on your way',
      postText: 'Picked up five pieces of litter on my way.',
      tip: 'Keep a small bag in your pocket. Leave needles and broken glass where they are, and tell the town office.',
    },
    ja: {
      title: '通り道のごみを5つ拾ってみよう',
      postText: '通り道でごみを5つ拾いました。',
      tip: '小さな袋をポケットに入れておくと便利です。注射針や割れたガラスには触らず、役所に連絡しましょう。',
    },
  },
  {
    id: 'sweep-street',
    minutes: 15,
    isChildFriendly: true,
    en: {
      title: 'Sweep the street outside your home',
      postText: 'Swept the street outside our home.',
      tip: 'Go a step past your neighbour’s boundary, and no further. Sprinkle some water first to keep the dust down.',
    },
    ja: {
      title: '家の前の道を掃いてみよう',
      postText: '家の前の道を掃きました。',
      tip: 'お隣との境目を少しだけ越えるのが、門掃きのほどよい加減。先に水をまくと、ほこりが立ちません。',
    },
  },
  {
    id: 'collection-point',
    minutes: 10,
    en: {
      title: 'Tidy the rubbish collection point',
      postText: 'Tidied our rubbish collection point.',
      tip: 'Go after the truck has been. Fold the crow net and sweep up, without opening anyone’s bags.',
    },
    ja: {
      title: 'ごみ集積所を整えよう',
      postText: 'ごみ集積所を掃除して、ネットを片づけました。',
      tip: '収集のあとがおすすめです。カラスよけネットをたたんで掃くだけで十分。残った袋は開けないようにしましょう。',
    },
  },
  {
    id: 'park-benches',
    minutes: 15,
    isChildFriendly: true,
    en: {
      title: 'Clear the litter around a park bench',
      postText: 'Cleared the litter around the park benches.',
      tip: 'Cigarette ends hide under the seats. Use tongs, and sort what you collect at home.',
    },
    ja: {
      title: '公園のベンチまわりをきれいにしよう',
      postText: '公園のベンチまわりのごみを拾いました。',
      tip: 'ベンチの下には吸い殻が隠れています。トングを使い、拾ったごみは持ち帰って分別しましょう。',
    },
  },
  {
    id: 'litter-walk',
    minutes: 30,
    isChildFriendly: true,
    en: {
      title: 'Take a litter bag on your walk',
      postText: 'Picked up litter on my walk.',
      tip: 'Many towns hand out free bags for volunteers and collect them too. Ask at the town office.',
    },
    ja: {
      title: 'ごみ袋を持って散歩に出よう',
      postText: '散歩をしながらごみを拾いました。',
      tip: 'ボランティア用のごみ袋を無料で配り、回収してくれる自治体も多くあります。役所で聞いてみましょう。',
    },
  },
  {
    id: 'after-hanami',
    minutes: 30,
    months: [3, 4, 5],
    isChildFriendly: true,
    en: {
      title: 'Tidy up after the blossom viewing',
      postText: 'Picked up litter under the cherry trees.',
      tip: 'The morning after a weekend is when it helps most. Keep off the roots of the trees.',
    },
    ja: {
      title: 'お花見のあとの公園をきれいにしよう',
      postText: '桜の下に残っていたごみを拾いました。',
      tip: '週末明けの朝がいちばん喜ばれます。桜の根元は踏まないように歩きましょう。',
    },
  },
  {
    id: 'beach-plastic',
    minutes: 60,
    months: [5, 6, 7, 8, 9, 10],
    isChildFriendly: true,
    en: {
      title: 'Collect plastic on a beach',
      postText: 'Collected plastic on the beach.',
      tip: 'Choose a calm day, and stay on dry sand. Never open a container that has washed up.',
    },
    ja: {
      title: '砂浜のプラスチックを拾おう',
      postText: '砂浜でプラスチックごみを拾いました。',
      tip: '波のおだやかな日に、波打ち際から離れて拾いましょう。中身の入った漂着物は開けないでください。',
    },
  },
  {
    id: 'drain-leaves',
    minutes: 15,
    months: [10, 11, 12],
    en: {
      title: 'Clear fallen leaves from a drain cover',
      postText: 'Cleared the fallen leaves from the drain covers.',
      tip: 'Work from the pavement on a dry day, and leave the cover in place. A clear drain keeps the street from flooding.',
    },
    ja: {
      title: '側溝のふたの落ち葉を取り除こう',
      postText: '側溝のふたにたまった落ち葉を取り除きました。',
      tip: '晴れた日に、歩道側から。ふたは開けなくて大丈夫です。これだけで道路の冠水を防げます。',
    },
  },
];
