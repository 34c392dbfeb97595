import { CATEGORY_NAMES } from '@/domain/posts/categoryNames';
import { defineMessages } from '../defineMessages';

export const categories = defineMessages({
  en: {
    filter: { all: 'All', title: 'Filter by category', button: 'Category, {{category}}' },
    ...CATEGORY_NAMES.en,
  },
  ja: {
    filter: { all: 'すべて', title: 'カテゴリーで絞り込む', button: 'カテゴリー、{{category}}' },
    ...CATEGORY_NAMES.ja,
  },
});
