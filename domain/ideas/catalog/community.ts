import type { IdeaContent } from '../idea';

export const COMMUNITY_IDEAS: IdeaContent[] = [
  {
    id: 'kairanban',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Hand over the kairanban with a hello',
      postText: 'Handed the neighbourhood circular to our neighbour in person.',
      tip: 'Pass it on the day that it arrives. If nobody is in, leave it where the rain cannot reach.',
    },
    ja: {
      title: '回覧板はひとこと添えて手渡そう',
      postText: '回覧板を、ひとこと添えて手渡しました。',
      tip: '届いたその日に回しましょう。お留守のときは、雨にぬれない所へ。',
    },
  },
  {
    id: 'new-neighbour',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Greet a new neighbour',
      postText: 'Welcomed a new neighbour.',
      tip: 'Rubbish days and a good clinic are what people want to know first. Save personal questions for later.',
    },
    ja: {
      title: '越してきた方に声をかけよう',
      postText: '引っ越してきた方に、町のことをお伝えしました。',
      tip: 'ごみの日や近くの病院の情報が喜ばれます。立ち入った質問は控えましょう。',
    },
  },
  {
    id: 'local-shop',
    minutes: 15,
    isChildFriendly: true,
    en: {
      title: 'Buy from a small local shop',
      postText: 'Shopped at a small local shop, and told them what I like about it.',
      tip: 'Ask what is good today. A kind review afterwards helps even more.',
    },
    ja: {
      title: '商店街の小さなお店で買い物しよう',
      postText: '地元の小さなお店で買い物をしました。',
      tip: '今日のおすすめを聞いてみましょう。あとで口コミを書くと、さらに応援になります。',
    },
  },
  {
    id: 'thank-worker',
    minutes: 5,
    isChildFriendly: true,
    en: {
      title: 'Thank someone who keeps the town running',
      postText: 'Thanked someone who keeps our town running.',
      tip: 'Bus drivers, cleaners and couriers seldom hear it. Keep it short, so as not to hold them up.',
    },
    ja: {
      title: '町を支える人に「ありがとう」を言おう',
      postText: '町を支えてくれている方に、お礼を伝えました。',
      tip: 'バスの運転手さん、清掃や配達の方へ。仕事の手を止めないよう、ひとことで。',
    },
  },
  {
    id: 'share-event',
    minutes: 5,
    isAtHome: true,
    en: {
      title: 'Tell someone about a local event',
      postText: 'Told a friend about a local event.',
      tip: 'The town newsletter is full of them. "Shall we go together?" works best.',
    },
    ja: {
      title: '地域の行事に誰かを誘おう',
      postText: '地域の行事に友人を誘いました。',
      tip: '広報紙や掲示板で探してみましょう。「一緒に行かない？」のひとことがきっかけになります。',
    },
  },
  {
    id: 'shared-space',
    minutes: 15,
    en: {
      title: 'Tidy a space that your neighbours share',
      postText: 'Tidied a space that we share with our neighbours.',
      tip: 'Try the entrance, the letter boxes or the notice board. Leave other people’s belongings where they are.',
    },
    ja: {
      title: 'みんなで使う場所を整えよう',
      postText: 'みんなで使う場所を掃除しました。',
      tip: 'エントランスや郵便受け、掲示板のまわりなど。ほかの方の持ち物は動かさないようにしましょう。',
    },
  },
  {
    id: 'festival-help',
    minutes: 120,
    months: [7, 8, 9, 10],
    en: {
      title: 'Help to set up the local festival',
      postText: 'Helped at the local festival.',
      tip: 'Hands are shortest for clearing up the next morning. Bring work gloves and plenty to drink.',
    },
    ja: {
      title: '地元のお祭りを手伝おう',
      postText: '地元のお祭りを手伝いました。',
      tip: '人手が足りないのは、翌朝の片づけです。軍手と、たっぷりの飲み物を持っていきましょう。',
    },
  },
  {
    id: 'year-end-cleaning',
    minutes: 60,
    months: [12],
    isChildFriendly: true,
    en: {
      title: 'Join the year-end cleaning of the local hall',
      postText: 'Joined the year-end cleaning of our community hall.',
      tip: 'The date is usually in the kairanban. Bring rubber gloves and a cloth; even half an hour is welcome.',
    },
    ja: {
      title: '集会所の大掃除に参加しよう',
      postText: '集会所の大掃除に参加しました。',
      tip: '日程は回覧板で確認を。ゴム手袋と雑巾を持って、30分だけの参加でも喜ばれます。',
    },
  },
];
