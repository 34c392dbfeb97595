import { defineMessages } from '../defineMessages';

export const profileForm = defineMessages({
  en: {
    setupTitle: 'What should we call you?',
    setupMessage: 'This appears on your activities and in the ranking. A nickname is fine.',
    displayName: 'Display name',
    displayNamePlaceholder: 'e.g. Haruka',
    prefecture: 'Home prefecture',
    optionalPrefecture: 'Home prefecture (optional)',
    noPrefecture: 'Not set',
    start: 'Get started',
  },
  ja: {
    setupTitle: 'はじめまして',
    setupMessage: '投稿やランキングに出る名前です。\nニックネームでもかまいません。',
    displayName: '表示名',
    displayNamePlaceholder: '例：はるか',
    prefecture: 'お住まいの都道府県',
    optionalPrefecture: 'お住まいの都道府県（任意）',
    noPrefecture: '未設定',
    start: 'はじめる',
  },
});
