import { defineMessages } from '../defineMessages';

export const posts = defineMessages({
  en: {
    like_one: 'Like, {{count, number}} like',
    like_other: 'Like, {{count, number}} likes',
    unknownAuthor: 'A neighbour',
  },
  ja: {
    like_other: 'いいね、{{count, number}}件',
    unknownAuthor: 'ご近所さん',
  },
});
