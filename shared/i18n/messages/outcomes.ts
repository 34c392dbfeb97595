import { defineMessages } from '../defineMessages';

export const outcomes = defineMessages({
  en: {
    checking: 'Checking…',
    waiting: 'Waiting for a connection…',
    waitingMessage:
      'We do not know yet whether this went through. We will finish it and tell you once you are connected.',
    applied: 'Your earlier request went through.',
    rejected: 'Your earlier request did not go through. {{reason}}',
  },
  ja: {
    checking: '結果を確認中…',
    waiting: '接続を待っています…',
    waitingMessage: '結果をまだ確認できていません。接続が戻ったら処理を終えて、お知らせします。',
    applied: '先ほどの操作は完了しました。',
    rejected: '先ほどの操作は完了しませんでした。{{reason}}',
  },
});
