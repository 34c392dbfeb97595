export const WEB_TEXTS = {
  en: {
    locale: 'en_US',
    tagline: 'One good deed a day',
    introduction: 'Share what you did for your town, and cheer the heroes near you.',
    openApp: 'Open in Ichizen',
    getApp: 'No app yet? It is free.',
    formatPhotoLabel: (number: number): string => `Photo ${number}`,
    formatPostHeading: (name: string): string => `${name}’s good deed`,
    titleSeparator: ': ',
  },
  ja: {
    locale: 'ja_JP',
    tagline: '一日一善',
    introduction: 'まちのためにしたことを記録して、身近なヒーローを応援しましょう。',
    openApp: 'Ichizenで開く',
    getApp: 'アプリは無料でダウンロードできます',
    formatPhotoLabel: (number: number): string => `写真${number}`,
    formatPostHeading: (name: string): string => `${name}の一善`,
    titleSeparator: '：',
  },
};
