import type { Category } from '@/domain/posts/categories';

export const POST_TEXTS: Record<Category, { en: string[]; ja: string[] }> = {
  litter: {
    en: [
      'Four bags from the riverbank before the weekend crowds arrive. Same time next week!',
      'Evening beach clean. Mostly bottle caps and fishing line.',
      'Picked up cans on the way to the station. A neighbour joined in halfway.',
      'Cleared the ditch behind the park, and found three odd shoes.',
    ],
    ja: [
      '朝の散歩ついでに、駅前でごみ拾い。今日は2袋でした。',
      '海岸の遊歩道をそうじしました。風の強い日のあとはペットボトルが多いです。',
      '河川敷の清掃に参加。通りがかりの高校生も手伝ってくれました！',
      '公園の植え込みから空き缶を30本回収しました。',
    ],
  },
  patrol: {
    en: [
      'Old town night round. All quiet, and one shutter that needed closing.',
      'Walked the back streets with the neighbourhood watch.',
      'Handed out flyers about phone scams in the shopping street.',
    ],
    ja: [
      '今夜も宿場の見回りをしました。街灯が1本切れていたので、市役所に連絡済みです。',
      '町内会の夜回りで「火の用心」。異常なしでした。',
      '犬の散歩をかねて、わんわんパトロール。',
      '空き家のまわりを点検しました。戸締まりは問題なし。',
    ],
  },
  helping: {
    en: [
      'Walked a lost family to their guest house, suitcases and all.',
      'Helped a new neighbour through the forms at the ward office.',
      'Fixed bicycle chains and flat tyres outside the supermarket.',
    ],
    ja: [
      '道に迷っていた旅行者を、宿まで案内しました。',
      '落とし物の財布を交番へ。持ち主が見つかったそうです。',
      'けがをしたお隣さんの代わりに、買い物と荷物運び。',
    ],
  },
  environment: {
    en: [
      'Weeded the station flower beds.',
      'Planted twenty saplings along the avenue with the parks team.',
      'Pulled invasive weeds from the stream, so that the fireflies come back.',
    ],
    ja: [
      '駅前の花壇の手入れをしました。咲くのが楽しみです。',
      '里山の下草刈り。林に光が入るようになりました。',
      '川の水質調査をお手伝い。去年よりきれいです。',
    ],
  },
  children: {
    en: [
      'Curry for forty at the children’s cafeteria. No leftovers!',
      'Read picture books at the after-school club.',
      'Repaired the toys at the family centre. The wooden train runs again.',
    ],
    ja: [
      '子ども食堂でカレーを40人分作りました。完食！',
      '児童館で絵本の読み聞かせ。「もう1回」が止まりません。',
      '放課後教室で、けん玉と折り紙を教えました。',
    ],
  },
  elderly: {
    en: [
      'Did the weekly shopping for the couple next door, and stayed for tea.',
      'Smartphone class at the day centre. First video call with a grandchild!',
      'Changed light bulbs and checked smoke alarms in three homes.',
    ],
    ja: [
      'ひとり暮らしのお宅の玄関まわりを片づけました。',
      'お弁当を届けながら、8軒に声かけ。みなさんお元気でした。',
      '公民館でスマホ教室。お孫さんとビデオ通話ができました。',
      '通院の付き添い。帰りに少しだけ遠回りして散歩しました。',
    ],
  },
  animals: {
    en: [
      'Walked the shelter dogs. The two Shibas are still looking for a home.',
      'Fed the community cats and cleaned their corner.',
      'Helped at the adoption fair. Three found families today.',
    ],
    ja: [
      '地域猫のごはんと、トイレのそうじ。みんな元気です。',
      '保護犬のお散歩ボランティア。少しずつ人に慣れてきました。',
      '譲渡会のお手伝い。3匹の家族が決まりました！',
    ],
  },
  disaster: {
    en: [
      'Checked the dates on the shelter’s water and rice.',
      'Filled sandbags with the volunteer fire brigade.',
      'Sorted relief supplies into family boxes.',
    ],
    ja: [
      '防災倉庫の点検と、備蓄品の入れ替えをしました。',
      '避難訓練で誘導を担当。車いすの経路も確認できました。',
      '支援物資の仕分け。段ボール60箱を送り出しました。',
    ],
  },
  traffic: {
    en: [
      'Flag duty at the crossing. Fifty good mornings.',
      'Cleaned the mirrors at six blind corners.',
      'Gave out reflectors to cyclists at dusk.',
    ],
    ja: [
      '横断歩道で旗振り当番。元気なあいさつをたくさんもらいました。',
      'カーブミラーを6か所みがきました。',
      '夕方の駅前で反射材を配りました。',
    ],
  },
  education: {
    en: [
      'Homework help at the library. Fractions finally clicked.',
      'Ran the free conversation table at the community centre.',
      'Mended and shelved books for the school library.',
    ],
    ja: [
      '無料塾で中学生の数学を見ました。方程式、解けました！',
      '図書館で本の修理と整理をしました。',
      '日本語教室のお手伝い。今日は病院での会話を練習。',
    ],
  },
  community: {
    en: [
      'Festival set-up: two hundred lanterns, all lit.',
      'Repainted the neighbourhood notice board.',
      'Served tea at the welcome meeting for new residents.',
    ],
    ja: [
      'お祭りの準備で、提灯を200個つるしました。',
      '町内の掲示板をペンキで塗り直しました。',
      '朝市の設営と片づけ。おすそわけの野菜がうれしい。',
    ],
  },
};
