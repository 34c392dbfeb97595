import type { IdeaContent } from '../idea';

export const HELPING_IDEAS: IdeaContent[] = [
  {
    id: 'offer-seat',
    minutes: 5,
    en: {
      title: 'Offer your seat on the train or bus',
      postText: 'Offered my seat to someone.',
      tip: 'Look out for the red Help Mark and the maternity badge. If they say no, a smile is all it takes.',
    },
    ja: {
      title: '電車やバスで席をゆずろう',
      postText: '席をゆずりました。',
      tip: 'ヘルプマークやマタニティマークが目印です。断られても、笑顔で返せば大丈夫。',
    },
  },
  {
    id: 'give-directions',
    minutes: 5,
    en: {
      title: 'Help someone find their way',
      postText: 'Helped someone find their way.',
      tip: 'Pointing at a map works in any language. If you are not sure, show them the station office or a police box.',
    },
    ja: {
      title: '道に迷っている人を案内しよう',
      postText: '道に迷っている方を案内しました。',
      tip: '地図を指させば、言葉が違っても伝わります。わからないときは、駅の窓口や交番を教えましょう。',
    },
  },
  {
    id: 'hold-door',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Hold the door or the lift for someone',
      postText: 'Held the door for someone with their hands full.',
      tip: 'Let pushchairs and wheelchairs go first. Ask before you touch either.',
    },
    ja: {
      title: 'ドアやエレベーターを開けて待とう',
      postText: '手がふさがっている方のために、ドアを開けて待ちました。',
      tip: 'ベビーカーや車いすの方を先に。手を貸すときは、まずひと声かけましょう。',
    },
  },
  {
    id: 'thank-you-note',
    minutes: 10,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Write someone a thank-you note',
      postText: 'Wrote a thank-you note.',
      tip: 'Name one thing that they did, and how it helped. Three lines are plenty.',
    },
    ja: {
      title: 'お礼のひとことを書いて渡そう',
      postText: 'お世話になった方に、お礼の手紙を書きました。',
      tip: 'してもらったことと、うれしかった気持ちをひとつずつ。3行で十分伝わります。',
    },
  },
  {
    id: 'take-chore',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Do a chore that someone else always does',
      postText: 'Did a chore that someone else always does.',
      tip: 'Look for the jobs without a name: refilling the soap, flattening boxes, cleaning the drain.',
    },
    ja: {
      title: 'いつも誰かがしている家事を代わろう',
      postText: 'いつも任せている家事を代わりました。',
      tip: '洗剤の詰め替え、段ボールの片づけ、排水口の掃除。「名もなき家事」を探してみましょう。',
    },
  },
  {
    id: 'give-blood',
    minutes: 60,
    en: {
      title: 'Give blood',
      postText: 'Gave blood today.',
      tip: 'Check the conditions and book on the Japanese Red Cross website. Sleep and eat well beforehand.',
    },
    ja: {
      title: '献血に行こう',
      postText: '献血に行ってきました。',
      tip: '日本赤十字社のサイトで条件を確かめ、予約しておくとスムーズです。睡眠と食事をしっかりとってから。',
    },
  },
  {
    id: 'lend-umbrella',
    minutes: 5,
    months: [6, 7, 9],
    en: {
      title: 'Lend someone your spare umbrella',
      postText: 'Lent my spare umbrella to someone caught in the rain.',
      tip: 'Keep one that you would not miss at work or school, and say that there is no hurry.',
    },
    ja: {
      title: '置き傘を貸してあげよう',
      postText: '急な雨で困っている方に、傘を貸しました。',
      tip: '返ってこなくてもよい傘を、職場や学校に1本。「いつでもいいですよ」と添えましょう。',
    },
  },
  {
    id: 'shovel-snow',
    minutes: 30,
    months: [12, 1, 2],
    en: {
      title: 'Shovel the snow at a neighbour’s door',
      postText: 'Shovelled the snow at a neighbour’s door.',
      tip: 'Work in pairs, in daylight, and rest often. Stay off roofs and clear of the eaves.',
    },
    ja: {
      title: 'お隣の玄関先も雪かきしよう',
      postText: 'お隣の玄関先も雪かきしました。',
      tip: '明るいうちに2人以上で、休みながら。屋根には上らず、軒下にも近づかないでください。',
    },
  },
];
