import { defineMessages } from '../defineMessages';

export const auth = defineMessages({
  en: {
    tagline: 'One good deed a day',
    introduction: 'Share what you did for your town, and cheer on the heroes next door.',
    continueAnonymously: 'Continue anonymously',
  },
  ja: {
    tagline: '一日一善、はじめよう',
    introduction: 'まちのためにしたことをシェアして、\n身近なヒーローを応援しよう。',
    continueAnonymously: '登録せずにはじめる',
  },
});
