import type { Category } from '@/domain/posts/categories';
import type { Language } from '@/domain/users/settings';
import { selectSeedText } from './language';

export interface EventPlan {
  id: string;
  hostId: string;
  content: EventTexts & { category: Category; placeQuery: string };
  /** Days from today and the JST time. Without it, the event is running. */
  start?: [dayCount: number, time: string];
  minutes: number;
  participantCount: number;
  /** Whether Haruka is one of the participants. */
  hasHaruka?: boolean;
  capacity?: number;
  coverName?: string;
  announcement?: string;
  result?: { guestCount: number; bagCount: number };
}

interface EventTexts {
  title: string;
  meetingPoint: string;
  description: string;
  groupName?: string;
}

function buildContent(
  category: Category,
  placeQuery: string,
  texts: Record<Language, EventTexts>,
): EventPlan['content'] {
  return { category, placeQuery, ...selectSeedText(texts) };
}

const RIVER = buildContent('litter', '藤沢市', {
  en: {
    title: 'Hikiji River clean-up',
    meetingPoint: 'Under Ishikawa Bridge',
    description:
      'We walk 1 km of the east bank. Tongs and bags are provided; bring gloves and water.',
    groupName: 'Ishikawa Neighbourhood Association',
  },
  ja: {
    title: '引地川クリーン作戦',
    meetingPoint: '石川橋の下',
    description:
      '東側の土手を1kmほど歩きます。トングとごみ袋は用意します。軍手と飲み物をお持ちください。',
    groupName: '石川町内会',
  },
});
const BEACH = buildContent('litter', '片瀬江ノ島駅', {
  en: {
    title: 'Katase Beach sweep',
    meetingPoint: 'The lifeguard tower',
    description: 'We sift the tide line for small plastic. Come for as long as you like.',
  },
  ja: {
    title: '片瀬西浜ビーチクリーン',
    meetingPoint: '監視塔の前',
    description: '波打ち際の小さなプラスチックを拾います。途中参加も歓迎です。',
  },
});
const FLOWER_BEDS = buildContent('environment', '茅ケ崎駅', {
  en: {
    title: 'Plant the station flower beds',
    meetingPoint: 'The north exit',
    description: 'We have 200 seedlings and enough trowels. Wear clothes that can get muddy.',
  },
  ja: {
    title: '駅前花壇の植えかえ',
    meetingPoint: '北口ロータリー',
    description: '苗を200株植えます。スコップはあります。汚れてもよい服装でお越しください。',
  },
});
const KITCHEN = buildContent('children', '横浜市', {
  en: {
    title: 'Children’s kitchen helpers',
    meetingPoint: 'The community centre’s kitchen',
    description: 'Chop, serve and wash up for about 40 dinners. Bring an apron.',
  },
  ja: {
    title: 'こども食堂のお手伝い',
    meetingPoint: '地区センターの調理室',
    description: '約40食の下ごしらえ、配膳、片づけをします。エプロンをお持ちください。',
  },
});
const FIRE_WATCH = buildContent('patrol', '鎌倉市', {
  en: {
    title: 'Evening fire-watch walk',
    meetingPoint: 'The fire brigade’s shed',
    description: 'One slow round of the neighbourhood, with clappers and torches.',
  },
  ja: {
    title: '火の用心の夜回り',
    meetingPoint: '消防団の詰所前',
    description: '拍子木と懐中電灯を持って、町内をゆっくり一周します。',
  },
});
const DRILL = buildContent('disaster', '平塚市', {
  en: {
    title: 'Shelter drill',
    meetingPoint: 'The school gym',
    description: 'We practise setting up cardboard beds and the reception desk.',
  },
  ja: {
    title: '避難所の開設訓練',
    meetingPoint: '小学校の体育館',
    description: '段ボールベッドの組み立てと、受付の練習をします。',
  },
});

export const EVENT_PLANS: EventPlan[] = [
  {
    id: 'river-earlier',
    hostId: 'takeshi',
    content: RIVER,
    start: [-30, '09:00'],
    minutes: 90,
    participantCount: 9,
    hasHaruka: true,
    result: { guestCount: 6, bagCount: 14 },
  },
  {
    id: 'river-finished',
    hostId: 'takeshi',
    content: RIVER,
    start: [-2, '09:00'],
    minutes: 120,
    participantCount: 14,
    hasHaruka: true,
    result: { guestCount: 10, bagCount: 22 },
  },
  { id: 'beach-running', hostId: 'takeshi', content: BEACH, minutes: 180, participantCount: 6 },
  {
    id: 'river',
    hostId: 'takeshi',
    content: RIVER,
    start: [3, '09:00'],
    minutes: 120,
    participantCount: 18,
    hasHaruka: true,
    capacity: 30,
    coverName: 'river-dusk',
    announcement: selectSeedText({ en: 'Light rain is fine.', ja: '小雨決行です。' }),
  },
  {
    id: 'flower-beds',
    hostId: 'koharu',
    content: FLOWER_BEDS,
    start: [7, '10:00'],
    minutes: 90,
    participantCount: 8,
    capacity: 12,
  },
  {
    id: 'kitchen',
    hostId: 'koharu',
    content: KITCHEN,
    start: [8, '15:00'],
    minutes: 240,
    participantCount: 7,
  },
  {
    id: 'fire-watch',
    hostId: 'goro',
    content: FIRE_WATCH,
    start: [14, '19:00'],
    minutes: 60,
    participantCount: 4,
    capacity: 4,
  },
  {
    id: 'drill',
    hostId: 'goro',
    content: DRILL,
    start: [29, '09:30'],
    minutes: 150,
    participantCount: 0,
  },
];
