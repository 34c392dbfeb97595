import { defineMessages } from '../defineMessages';

export const unsavedChanges = defineMessages({
  en: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
  ja: {
    title: '変更を破棄しますか？',
    message: '変更はまだ保存されていません。',
    discard: '変更を破棄',
    keepEditing: '編集を続ける',
  },
});
