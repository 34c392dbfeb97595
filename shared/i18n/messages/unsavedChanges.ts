import { defineMessages } from '../defineMessages';

export const unsavedChanges = defineMessages({
  en: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
    photos: {
      title: 'Adding your photos…',
      message: 'This screen closes as soon as they are in your draft.',
      discard: 'Close without them',
    },
  },
  ja: {
    title: '変更を破棄しますか？',
    message: '変更はまだ保存されていません。',
    discard: '変更を破棄',
    keepEditing: '編集を続ける',
    photos: {
      title: '写真を追加しています',
      message: '下書きに保存でき次第、この画面を閉じます。',
      discard: '追加せずに閉じる',
    },
  },
});
