import type { IdeaContent } from '../idea';

export const ANIMALS_IDEAS: IdeaContent[] = [
  {
    id: 'shelter-towels',
    minutes: 20,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Gather old towels for an animal shelter',
      postText: 'Gathered old towels for an animal shelter.',
      tip: 'Check the shelter’s wish list first. Wash them without scented softener.',
    },
    ja: {
      title: '保護施設に送る古タオルを集めよう',
      postText: '動物の保護施設に送る古タオルをまとめました。',
      tip: 'まず施設の募集品リストを確認。香りの強い柔軟剤は使わずに洗いましょう。',
    },
  },
  {
    id: 'adoption-notice',
    minutes: 5,
    isAtHome: true,
    en: {
      title: 'Share a shelter animal’s adoption notice',
      postText: 'Shared the notice of a shelter animal that needs a home.',
      tip: 'Link to the shelter’s own page, so that people see when the animal has found a home.',
    },
    ja: {
      title: '保護犬・保護猫の里親募集を広めよう',
      postText: '保護動物の里親募集を紹介しました。',
      tip: '画像の転載ではなく、団体のページへのリンクで。募集が終わったことも伝わります。',
    },
  },
  {
    id: 'lost-pet',
    minutes: 15,
    en: {
      title: 'Look out for a lost pet on your walk',
      postText: 'Looked out for a lost pet on my walk.',
      tip: 'Do not chase it. Note the time and place, take a photo and call the number on the notice.',
    },
    ja: {
      title: '迷子のペットを気にかけて歩こう',
      postText: '迷子のペットがいないか、気にかけながら歩きました。',
      tip: '見かけても追いかけないで。時間と場所を控え、写真を撮って飼い主に連絡しましょう。',
    },
  },
  {
    id: 'pet-kit',
    minutes: 20,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Pack an emergency bag for a pet',
      postText: 'Packed an emergency bag for a pet.',
      tip: 'Pack food and water for at least five days, medicine and a photo. Check which shelters take animals.',
    },
    ja: {
      title: 'ペットの防災袋を用意しよう',
      postText: 'ペット用の防災袋を用意しました。',
      tip: '5日分以上のフードと水、薬、写真を入れます。同行避難できる避難所も調べておきましょう。',
    },
  },
  {
    id: 'walk-dog',
    minutes: 30,
    en: {
      title: 'Walk the dog of a busy friend',
      postText: 'Walked a friend’s dog.',
      tip: 'Go with the owner the first time. Take bags and water, and in summer feel the asphalt with your hand.',
    },
    ja: {
      title: '忙しい知人の犬の散歩を代わろう',
      postText: '知人の犬の散歩を代わりました。',
      tip: '初めは飼い主と一緒に。袋と水を持ち、夏は路面の熱さを手で確かめましょう。',
    },
  },
  {
    id: 'community-cats',
    minutes: 45,
    en: {
      title: 'Help the community cat volunteers',
      postText: 'Helped to look after the community cats.',
      tip: 'Join a group that the town recognises. Feed at its set time and place, and clear everything away.',
    },
    ja: {
      title: '地域猫のお世話を手伝おう',
      postText: '地域猫のお世話を手伝いました。',
      tip: '自治体に登録された団体と一緒に。えさやりは決まった時間と場所で行い、片づけまでがお世話です。',
    },
  },
  {
    id: 'knock-bonnet',
    minutes: 5,
    months: [11, 12, 1, 2, 3],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Knock on the bonnet before you drive',
      postText: 'Checked the car for cats before driving.',
      tip: 'Cats sleep by warm engines and on tyres. Tap gently, then listen for a moment.',
    },
    ja: {
      title: '車に乗る前に「猫バンバン」をしよう',
      postText: '車に乗る前に、猫がいないか確かめました。',
      tip: '寒い日は、エンジンルームやタイヤの上に猫がいることも。やさしくたたいて、耳をすませましょう。',
    },
  },
  {
    id: 'swallow-nest',
    minutes: 15,
    months: [4, 5, 6, 7],
    isChildFriendly: true,
    en: {
      title: 'Keep it clean under a swallows’ nest',
      postText: 'Cleaned up under a swallows’ nest.',
      tip: 'With the owner’s consent, lay cardboard on the ground below. Never touch the nest or the chicks.',
    },
    ja: {
      title: 'ツバメの巣の下をきれいにしよう',
      postText: 'ツバメの巣の下を掃除しました。',
      tip: '建物の方に断って、地面に段ボールを敷くと掃除が楽です。巣やひなには触れないでください。',
    },
  },
];
