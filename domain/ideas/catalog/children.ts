import type { IdeaContent } from '../idea';

export const CHILDREN_IDEAS: IdeaContent[] = [
  {
    id: 'read-aloud',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Read to a child in your family',
      postText: 'Read a picture book aloud.',
      tip: 'Let them choose the book, even the same one again. A video call works too.',
    },
    ja: {
      title: '家族の子どもに絵本を読もう',
      postText: '絵本の読み聞かせをしました。',
      tip: '同じ本でも、本人に選んでもらいましょう。離れて暮らしているなら、ビデオ通話でも。',
    },
  },
  {
    id: 'food-drive',
    minutes: 15,
    isChildFriendly: true,
    en: {
      title: 'Give food to a children’s cafeteria',
      postText: 'Gave food to a food drive for children’s cafeterias.',
      tip: 'Town offices and supermarkets run food drives. Bring unopened food that keeps for two more months.',
    },
    ja: {
      title: '子ども食堂に食品を寄付しよう',
      postText: 'フードドライブに食品を寄付しました。',
      tip: '役所やスーパーのフードドライブへ。未開封で、賞味期限まで2か月以上あるものが目安です。',
    },
  },
  {
    id: 'bellmarks',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Collect Bellmarks for a school',
      postText: 'Cut out and sorted Bellmarks for a school.',
      tip: 'Sorting them by company number saves the PTA hours. Many supermarkets have a box.',
    },
    ja: {
      title: 'ベルマークを集めて学校に届けよう',
      postText: 'ベルマークを切り取って仕分けしました。',
      tip: '番号ごとに分けておくと、集計する方が助かります。回収箱のあるスーパーもあります。',
    },
  },
  {
    id: 'outgrown-things',
    minutes: 30,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Pass on outgrown toys and school things',
      postText: 'Got outgrown toys and school things ready to pass on.',
      tip: 'Check for missing parts, and remove name labels. Ask what is needed before you deliver.',
    },
    ja: {
      title: 'おもちゃや学用品のお下がりを譲ろう',
      postText: '使わなくなったおもちゃと学用品を、譲れるようまとめました。',
      tip: '部品がそろっているか確かめ、名前は消しておきます。届ける前に、必要かどうか聞きましょう。',
    },
  },
  {
    id: 'listen-to-parent',
    minutes: 15,
    isAtHome: true,
    en: {
      title: 'Ask a friend with a baby how they are',
      postText: 'Listened to a friend who is raising a small child.',
      tip: 'Send a message first, in case the baby is asleep. Listen more than you advise.',
    },
    ja: {
      title: '子育て中の友人の話を聞こう',
      postText: '子育て中の友人の話を聞きました。',
      tip: 'お昼寝中かもしれないので、まずはメッセージから。アドバイスより、聞くことを大切に。',
    },
  },
  {
    id: 'childproof-room',
    minutes: 15,
    isAtHome: true,
    en: {
      title: 'Check a room from a toddler’s height',
      postText: 'Checked our home for dangers to small children.',
      tip: 'Look for button batteries, magnets and blind cords, and for anything to climb on near a window.',
    },
    ja: {
      title: '子どもの目線で部屋を点検しよう',
      postText: '小さな子どもに危ない所がないか、部屋を点検しました。',
      tip: 'ボタン電池、磁石、ブラインドのひもに注意。窓やベランダの近くには、踏み台になるものを置かないように。',
    },
  },
  {
    id: 'sew-cloths',
    minutes: 30,
    months: [3, 4, 8],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Sew cleaning cloths for the new term',
      postText: 'Sewed cleaning cloths for the new school term.',
      tip: 'Fold a thin old towel in four, and stitch the edge and a cross. Ask the school office how many they need.',
    },
    ja: {
      title: '新学期の雑巾を縫おう',
      postText: '新学期に向けて、雑巾を縫いました。',
      tip: '薄手の古タオルを四つ折りにして、まわりと対角線を縫います。寄付するときは、先に学校へ確認を。',
    },
  },
  {
    id: 'holiday-book',
    minutes: 20,
    months: [11, 12],
    en: {
      title: 'Give a book through a children’s charity',
      postText: 'Gave a book to a children’s charity.',
      tip: 'Many bookshops collect new books before Christmas, and the charity delivers them. Choose one that you loved.',
    },
    ja: {
      title: '支援団体を通じて子どもに本を贈ろう',
      postText: '支援団体を通じて、子どもに本を贈りました。',
      tip: 'クリスマス前には、本の寄付を受け付ける書店があります。自分が好きだった一冊を選んでみましょう。',
    },
  },
];
