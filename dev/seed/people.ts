import type { Category } from '@/domain/posts/categories';
import { selectSeedText } from './language';

export interface Person {
  /** The Auth uid. */
  id: string;
  displayName: string;
  prefecture: string;
  /** Posts are added until their points reach this total. */
  targetPoints: number;
  categories: Category[];
}

type PersonRow = [
  id: string,
  englishName: string,
  japaneseName: string,
  prefecture: string,
  targetPoints: number,
  ...categories: Category[],
];

const ROWS: PersonRow[] = [
  ['takeshi', 'Takeshi', 'たけし', '16', 21_300, 'litter', 'environment', 'disaster', 'community'],
  ['mei', 'Mei', 'めい', '20', 20_150, 'patrol', 'elderly', 'community'],
  ['kenji', 'Kenji', '健二', '34', 7_700, 'patrol', 'traffic', 'helping'],
  ['yuki', 'Yuki the Shoveller', 'ゆきかき隊のユキ', '01', 6_200, 'elderly', 'disaster'],
  ['naomi', 'Naomi', '直美', '16', 5_100, 'children', 'education'],
  [
    'haruka',
    'Haruka',
    'はるか',
    '14',
    2_480,
    'litter',
    'environment',
    'patrol',
    'traffic',
    'animals',
  ],
  ['sora', 'Sora', 'そら', '40', 1_900, 'animals', 'environment'],
  ['daichi', 'Daichi Sato', '佐藤 大地', '04', 1_600, 'disaster', 'community'],
  ['chiyo', 'Grandma Chiyo', '千代ばあば', '26', 1_350, 'children', 'traffic'],
  ['emma', 'Emma', 'エマ', '13', 1_180, 'education', 'helping'],
  ['ren', 'Ren', '蓮くん', '27', 1_040, 'litter', 'helping'],
  ['hinata', 'Hinata', 'ひなた', '47', 940, 'litter', 'environment'],
  ['lucas', 'Lucas Oliveira', 'ルーカス', '22', 720, 'community', 'education'],
  ['misaki', 'Misaki', '美咲', '28', 640, 'animals'],
  ['goro', 'Goro on Watch', '見守りのゴロー', '11', 560, 'patrol', 'traffic'],
  ['linh', 'Linh', 'リン', '23', 480, 'helping', 'elderly'],
  ['koharu', 'Koharu', 'こはる', '14', 430, 'children', 'community'],
  ['shota', 'Shota', '翔太', '43', 390, 'disaster', 'traffic'],
  ['priya', 'Priya', 'プリヤ', '13', 340, 'education', 'environment'],
  ['yoshida', 'Yoshida', '𠮷田さん', '29', 310, 'animals', 'litter'],
  ['akari', 'Akari', 'あかり', '12', 280, 'environment'],
  ['masao', 'Masao', '正雄', '15', 250, 'elderly', 'patrol'],
  [
    'shonan',
    'Shonan Beach Friends',
    '湘南ビーチクリーン日曜朝の会のなかまたち',
    '14',
    230,
    'litter',
  ],
  ['noah', 'Noah', 'ノア', '26', 210, 'helping'],
  ['sakura', 'Sakura', 'さくら', '02', 190, 'community', 'elderly'],
  ['itsuki', 'Itsuki', 'いつき', '37', 170, 'traffic'],
  ['minjun', 'Min-jun', 'ミンジュン', '27', 150, 'community'],
  ['nanami', 'Nanami', '七海', '46', 135, 'environment', 'animals'],
  ['tomo', 'Tomo', 'トモ', '08', 120, 'education'],
  ['kaede', 'Kaede', 'かえで', '21', 105, 'patrol'],
  ['hiroshi', 'Hiroshi', 'ひろし', '13', 90, 'litter'],
  ['maria', 'Maria', 'マリア', '10', 80, 'children'],
  ['yuto', 'Yuto', '悠斗', '33', 70, 'helping'],
  ['riku', 'Riku', 'りく', '13', 60, 'litter'],
  ['fumiko', 'Fumiko', '文子', '32', 50, 'elderly'],
  ['kai', 'Kai', 'カイ', '47', 40, 'environment'],
  ['momo', 'Momo', 'もも', '38', 30, 'animals'],
  ['oliver', 'Oliver', 'オリバー', '01', 20, 'disaster'],
  ['tsubasa', 'Tsubasa', 'つばさ', '17', 10, 'community'],
  ['nozomi', 'Nozomi', 'のぞみ', '42', 0, 'helping'],
];

export const PEOPLE: Person[] = ROWS.map(
  ([id, en, ja, prefecture, targetPoints, ...categories]) => ({
    id,
    displayName: selectSeedText({ en, ja }),
    prefecture,
    targetPoints,
    categories,
  }),
);

export function getSeedName(personId: string): string {
  const person = PEOPLE.find(({ id }) => id === personId);
  if (!person) throw new RangeError(`personId (${personId}) is not in PEOPLE`);
  return person.displayName;
}
