import type { IdeaContent } from '../idea';

export const TRAFFIC_IDEAS: IdeaContent[] = [
  {
    id: 'stop-at-crossing',
    minutes: 5,
    en: {
      title: 'Stop for people at a zebra crossing',
      postText: 'Stopped for people waiting at a crossing.',
      tip: 'A diamond on the road means that a crossing is ahead. Bicycles must stop too.',
    },
    ja: {
      title: '横断歩道で歩行者に道をゆずろう',
      postText: '横断歩道で止まって、歩行者に道をゆずりました。',
      tip: '路面のひし形マークは、この先に横断歩道がある合図です。自転車も止まりましょう。',
    },
  },
  {
    id: 'bicycle-check',
    minutes: 15,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Check a family member’s bicycle',
      postText: 'Checked the brakes, tyres and lights of our bicycles.',
      tip: 'Go through the brakes, tyres, reflectors, frame and bell. Check the helmet’s strap too.',
    },
    ja: {
      title: '家族の自転車を点検しよう',
      postText: '家族の自転車のブレーキやライトを点検しました。',
      tip: '合言葉は「ぶたはしゃべる」。ブレーキ、タイヤ、反射材、車体、ベルの順に。ヘルメットのあごひもも確認を。',
    },
  },
  {
    id: 'tactile-paving',
    minutes: 5,
    en: {
      title: 'Check that the tactile paving is clear',
      postText: 'Checked that the tactile paving was clear.',
      tip: 'Pick up small things. Tell the station or shop staff about bicycles and signs, and let them do the moving.',
    },
    ja: {
      title: '点字ブロックの上を確かめよう',
      postText: '点字ブロックがふさがれていないか確かめました。',
      tip: '小さなごみは拾いましょう。自転車や看板は自分で動かさず、駅やお店の方に伝えてください。',
    },
  },
  {
    id: 'report-road',
    minutes: 5,
    isAtHome: true,
    en: {
      title: 'Report a pothole or a bent road mirror',
      postText: 'Reported a damaged spot on the road.',
      tip: 'The road emergency line #9910 is free, day and night. Call from a safe place, never while driving.',
    },
    ja: {
      title: '道路の穴やミラーの傷みを知らせよう',
      postText: '道路の傷んでいる所を連絡しました。',
      tip: '道路緊急ダイヤル#9910は24時間無料です。運転中は避け、安全な場所からかけましょう。',
    },
  },
  {
    id: 'safety-map',
    minutes: 20,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Map the blind corners near your home',
      postText: 'Marked the blind corners near our home on a map.',
      tip: 'Ask everyone in the family where they have had a fright. Put the map up by the door.',
    },
    ja: {
      title: '近所の危ない交差点を地図にしよう',
      postText: '近所の見通しの悪い場所を地図にまとめました。',
      tip: 'ヒヤリとした場所を家族みんなに聞いてみましょう。できた地図は玄関に貼っておくと安心です。',
    },
  },
  {
    id: 'give-lift',
    minutes: 45,
    en: {
      title: 'Give a lift to someone who no longer drives',
      postText: 'Gave a lift to someone who no longer drives.',
      tip: 'Offer a seat to a relative or friend on a trip that you are making anyway. Allow extra time for getting in and out.',
    },
    ja: {
      title: '免許を返納した方の送迎をしよう',
      postText: '運転をやめた方の送り迎えをしました。',
      tip: '家族や知人を、自分の用事のついでに。乗り降りの時間には余裕をもちましょう。',
    },
  },
  {
    id: 'school-route',
    minutes: 30,
    months: [3, 4, 8, 9],
    isChildFriendly: true,
    en: {
      title: 'Walk the school route with your child',
      postText: 'Walked the school route together, and practised crossing.',
      tip: 'Go at the real time of day. Crouch at each corner to see what they can see.',
    },
    ja: {
      title: 'わが子と通学路を歩いてみよう',
      postText: '通学路を一緒に歩いて、渡り方を練習しました。',
      tip: '実際の登校時間に歩いてみましょう。曲がり角でしゃがむと、子どもの見え方がわかります。',
    },
  },
  {
    id: 'give-reflector',
    minutes: 5,
    months: [10, 11, 12, 1],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Put a reflector on a loved one’s bag',
      postText: 'Put reflectors on our bags and shoes.',
      tip: 'Dusk is the most dangerous hour. Headlights catch low, moving things first, such as shoes.',
    },
    ja: {
      title: '家族のかばんに反射材をつけよう',
      postText: '家族のかばんと靴に反射材をつけました。',
      tip: '事故が多いのは夕暮れどき。靴など、低くてよく動く所につけると目立ちます。',
    },
  },
];
