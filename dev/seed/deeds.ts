import type { Category } from '@/domain/posts/categories';
import type { Post } from '@/domain/posts/post';
import { selectSeedText } from './language';

export type Deed = Pick<Post, 'category' | 'text' | 'minutes'>;

const ROWS: Record<Category, [minutes: number, en: string, ja: string][]> = {
  litter: [
    [
      90,
      'Four bags from the riverbank before the weekend crowds arrive. Same time next week!',
      '河川敷の清掃で4袋。通りがかりの高校生も手伝ってくれました！来週も同じ時間にやります。',
    ],
    [
      180,
      'Beach clean. Mostly bottle caps and fishing line.',
      '海岸のそうじ。風の強い日のあとはペットボトルが多いです。',
    ],
    [10, 'Picked up cans on the way to the station.', '朝の散歩ついでに、駅前でごみ拾い。'],
    [
      30,
      'Cleared the ditch behind the park, and found three odd shoes.',
      '公園の裏の溝から、片方だけの靴が3つ出てきました。',
    ],
  ],
  patrol: [
    [
      60,
      'Old town night round. All quiet, and one street lamp to report.',
      '今夜も宿場の見回り。街灯が1本切れていたので、市役所に連絡済みです。',
    ],
    [
      45,
      'Walked the back streets with the neighbourhood watch.',
      '町内会の夜回りで「火の用心」。異常なしでした。',
    ],
    [
      20,
      'Kept an eye on the school route while walking the dog.',
      '犬の散歩をかねて、わんわんパトロール。',
    ],
    [
      120,
      'Handed out flyers about phone scams in the shopping street.',
      '商店街で、詐欺電話に注意のチラシを配りました。',
    ],
  ],
  helping: [
    [
      15,
      'Walked a lost family to their guest house, suitcases and all.',
      '道に迷っていた旅行者を、宿まで案内しました。',
    ],
    [5, 'Carried a pram up the station stairs.', '駅の階段で、ベビーカーを運ぶお手伝い。'],
    [
      10,
      'Took a lost wallet to the police box. It found its owner!',
      '落とし物の財布を交番へ。持ち主が見つかったそうです。',
    ],
    [
      180,
      'Fixed bicycle chains and flat tyres outside the supermarket.',
      'スーパーの前で、自転車のパンク修理会。',
    ],
  ],
  environment: [
    [30, 'Weeded the station flower beds.', '駅前の花壇の手入れをしました。咲くのが楽しみです。'],
    [
      240,
      'Planted twenty saplings along the avenue with the parks team.',
      '里山に苗木を20本植えました。',
    ],
    [
      60,
      'Pulled invasive weeds from the stream, so that the fireflies come back.',
      '川の水質調査をお手伝い。去年よりきれいです。',
    ],
  ],
  children: [
    [
      180,
      'Curry for forty at the children’s cafeteria. No leftovers!',
      '子ども食堂でカレーを40人分作りました。完食！',
    ],
    [
      30,
      'Read picture books at the after-school club.',
      '児童館で絵本の読み聞かせ。「もう1回」が止まりません。',
    ],
    [
      60,
      'Repaired the toys at the family centre. The wooden train runs again.',
      'おもちゃの修理。木の汽車がまた走るようになりました。',
    ],
  ],
  elderly: [
    [
      45,
      'Did the weekly shopping for the couple next door, and stayed for tea.',
      'お隣のご夫婦の買い物を代わりに。お茶をごちそうになりました。',
    ],
    [
      90,
      'Smartphone class at the day centre. First video call with a grandchild!',
      '公民館でスマホ教室。お孫さんとビデオ通話ができました。',
    ],
    [
      15,
      'Changed a light bulb and checked the smoke alarm next door.',
      'ひとり暮らしのお宅で、電球の交換と火災報知器の点検。',
    ],
    [
      240,
      'Went along to a hospital visit. We took the long way home.',
      '通院の付き添い。帰りに少しだけ遠回りして散歩しました。',
    ],
  ],
  animals: [
    [
      45,
      'Walked the shelter dogs. The two Shibas are still looking for a home.',
      '保護犬のお散歩ボランティア。少しずつ人に慣れてきました。',
    ],
    [
      15,
      'Fed the community cats and cleaned their corner.',
      '地域猫のごはんと、トイレのそうじ。みんな元気です。',
    ],
    [
      180,
      'Helped at the adoption fair. Three found families today.',
      '譲渡会のお手伝い。3匹の家族が決まりました！',
    ],
  ],
  disaster: [
    [
      40,
      'Checked the dates on the shelter’s water and rice.',
      '防災倉庫の点検と、備蓄品の入れ替えをしました。',
    ],
    [90, 'Filled sandbags with the volunteer fire brigade.', '消防団のみなさんと土のう作り。'],
    [
      300,
      'Sorted relief supplies into family boxes.',
      '支援物資の仕分け。段ボール60箱を送り出しました。',
    ],
  ],
  traffic: [
    [30, 'Morning flag duty at the school crossing.', '朝の旗当番。今日もみんな元気でした。'],
    [60, 'Cleaned the mirrors at six blind corners.', 'カーブミラーを6か所みがきました。'],
    [20, 'Gave out reflectors to cyclists at dusk.', '夕方の駅前で反射材を配りました。'],
  ],
  education: [
    [
      60,
      'Homework help at the library. Fractions finally clicked.',
      '無料塾で中学生の数学を見ました。方程式、解けました！',
    ],
    [
      90,
      'Ran the free conversation table at the community centre.',
      '日本語教室のお手伝い。今日は病院での会話を練習。',
    ],
    [150, 'Mended and shelved books for the school library.', '図書館で本の修理と整理をしました。'],
  ],
  community: [
    [
      300,
      'Festival set-up: two hundred lanterns, all lit.',
      'お祭りの準備で、提灯を200個つるしました。',
    ],
    [60, 'Repainted the neighbourhood notice board.', '町内の掲示板をペンキで塗り直しました。'],
    [20, 'Took the newsletter round to twelve homes.', '町内会の広報を12軒に配りました。'],
  ],
};

export function listDeeds(category: Category): Deed[] {
  return ROWS[category].map(([minutes, en, ja]) => ({
    category,
    minutes,
    text: selectSeedText({ en, ja }),
  }));
}
