import type { Category } from '@/domain/posts/categories';

export interface Person {
  /** The Auth uid. */
  id: string;
  displayName: string;
  prefecture: string;
  language: 'en' | 'ja';
  /** Posts are added until their points reach this total. */
  targetPoints: number;
  categories: Category[];
}

type PersonRow = [
  id: string,
  displayName: string,
  prefecture: string,
  language: Person['language'],
  targetPoints: number,
  ...categories: Category[],
];

const ROWS: PersonRow[] = [
  ['takeshi', 'Takeshi', '16', 'en', 21_300, 'litter', 'environment', 'disaster', 'community'],
  ['mei', 'Mei', '20', 'ja', 20_150, 'patrol', 'elderly', 'community'],
  ['kenji', 'Kenji', '34', 'en', 7_700, 'patrol', 'traffic', 'helping'],
  ['yuki', 'ゆきかき隊のユキ', '01', 'ja', 6_200, 'elderly', 'disaster'],
  ['naomi', 'Naomi', '16', 'en', 5_100, 'children', 'education'],
  ['haruka', 'Haruka', '14', 'en', 2_480, 'litter', 'environment', 'patrol', 'traffic', 'animals'],
  ['sora', 'Sora', '40', 'en', 1_900, 'animals', 'environment'],
  ['daichi', '佐藤 大地', '04', 'ja', 1_600, 'disaster', 'community'],
  ['chiyo', '千代ばあば', '26', 'ja', 1_350, 'children', 'traffic'],
  ['emma', 'Emma', '13', 'en', 1_180, 'education', 'helping'],
  ['ren', '蓮くん', '27', 'ja', 1_040, 'litter', 'helping'],
  ['hinata', 'ひなた', '47', 'ja', 940, 'litter', 'environment'],
  ['lucas', 'Lucas Oliveira', '22', 'en', 720, 'community', 'education'],
  ['misaki', '美咲', '28', 'ja', 640, 'animals'],
  ['goro', '見守りのゴロー', '11', 'ja', 560, 'patrol', 'traffic'],
  ['linh', 'Linh', '23', 'en', 480, 'helping', 'elderly'],
  ['koharu', 'こはる', '14', 'ja', 430, 'children', 'community'],
  ['shota', '翔太', '43', 'ja', 390, 'disaster', 'traffic'],
  ['priya', 'Priya', '13', 'en', 340, 'education', 'environment'],
  ['yoshida', '𠮷田さん', '29', 'ja', 310, 'animals', 'litter'],
  ['akari', 'Akari', '12', 'en', 280, 'environment'],
  ['masao', '正雄', '15', 'ja', 250, 'elderly', 'patrol'],
  ['shonan', '湘南ビーチクリーン日曜朝の会のなかまたち', '14', 'ja', 230, 'litter'],
  ['noah', 'Noah', '26', 'en', 210, 'helping'],
  ['sakura', 'さくら', '02', 'ja', 190, 'community', 'elderly'],
  ['itsuki', 'Itsuki', '37', 'en', 170, 'traffic'],
  ['minjun', 'Min-jun', '27', 'en', 150, 'community'],
  ['nanami', '七海', '46', 'ja', 135, 'environment', 'animals'],
  ['tomo', 'トモ', '08', 'ja', 120, 'education'],
  ['kaede', 'Kaede', '21', 'en', 105, 'patrol'],
  ['hiroshi', 'ひろし', '13', 'ja', 90, 'litter'],
  ['maria', 'Maria', '10', 'en', 80, 'children'],
  ['yuto', '悠斗', '33', 'ja', 70, 'helping'],
  ['riku', 'Riku', '13', 'en', 60, 'litter'],
  ['fumiko', '文子', '32', 'ja', 50, 'elderly'],
  ['kai', 'Kai', '47', 'en', 40, 'environment'],
  ['momo', 'もも', '38', 'ja', 30, 'animals'],
  ['oliver', 'Oliver', '01', 'en', 20, 'disaster'],
  ['tsubasa', 'つばさ', '17', 'ja', 10, 'community'],
  ['nozomi', 'のぞみ', '42', 'ja', 0, 'helping'],
];

export const PEOPLE: Person[] = ROWS.map(
  ([id, displayName, prefecture, language, targetPoints, ...categories]) => ({
    id,
    displayName,
    prefecture,
    language,
    targetPoints,
    categories,
  }),
);
