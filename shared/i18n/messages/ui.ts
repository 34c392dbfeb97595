import { defineMessages } from '../defineMessages';

export const ui = defineMessages({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    done: 'Done',
    close: 'Close',
    more: 'More',
    errorTitle: 'That did not load',
    loading: 'Loading',
    offline: 'Offline',
    offlineMessage: 'This will load when you are back online.',
    retry: 'Try again',
    separator: ' · ',
    staleMessage: 'This may be out of date.',
  },
  ja: {
    back: '戻る',
    cancel: 'キャンセル',
    done: '完了',
    close: '閉じる',
    more: '続きを読む',
    errorTitle: '読み込めませんでした',
    loading: '読み込み中',
    offline: 'オフライン',
    offlineMessage: '接続が戻ると表示されます。',
    retry: 'もう一度試す',
    separator: '・',
    staleMessage: '最新でない場合があります。',
  },
});
