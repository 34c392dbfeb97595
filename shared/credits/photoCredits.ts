interface PhotoCredit {
  title: string;
  author: string;
  collection: string;
  sourceUrl: string;
  licence: { name: string; url: string };
}

const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC0 = { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };

/** The photographs in assets/welcome. CC BY also requires the note that they were resized. */
export const PHOTO_CREDITS: PhotoCredit[] = [
  {
    title: 'KINサンライズビーチ海浜公園の砂浜',
    author: '125-kintown_okinawa',
    collection: 'FIND/47',
    sourceUrl: 'https://find47.jp/ja/i/nIn3i',
    licence: CC_BY,
  },
  {
    title: 'お盆の奈良井宿',
    author: 'wupeng',
    collection: 'FIND/47',
    sourceUrl: 'https://find47.jp/ja/i/ckDCa',
    licence: CC_BY,
  },
  {
    title: 'Two Shiba Inu dogs',
    author: 'Novoklimov',
    collection: 'Wikimedia Commons',
    sourceUrl: 'https://commons.wikimedia.org/wiki/File:Two_Shiba_Inu_dogs.jpg',
    licence: CC0,
  },
];
