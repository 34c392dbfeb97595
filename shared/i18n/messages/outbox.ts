import { defineMessages } from '../defineMessages';

export const outbox = defineMessages({
  en: {
    phases: {
      waiting: 'Waiting to upload',
      uploading: 'Uploading',
      rejected: 'Not posted',
    },
    photoProgress: 'Photo {{position}} of {{total}}',
    finishing: 'Almost done',
    willRetry: 'That did not go through. Your post is saved, and we will keep trying.',
    limitReached: 'You have reached today’s limit. Your post is saved, and will be sent later.',
    storageFull: 'Your phone’s storage is full. Free up some space, and your post will be sent.',
    textUnreadable: 'The description could not be read',
    retry: 'Retry',
    edit: 'Edit',
    discard: 'Discard',
    discardTitle: 'Discard this post?',
    discardMessage: 'It will not be published, and you cannot get it back.',
    discardConfirm: 'Discard post',
  },
  ja: {
    phases: {
      waiting: '送信待ち',
      uploading: '送信中',
      rejected: '未投稿',
    },
    photoProgress: '写真{{total}}枚中{{position}}枚目',
    finishing: 'まもなく完了します',
    willRetry: '送信できませんでした。保存してあるので、自動で再送します。',
    limitReached: '本日の上限に達しました。投稿は保存されており、あとで自動で送信します。',
    storageFull: '端末のストレージが不足しています。空き容量を確保すると、自動で送信します。',
    textUnreadable: '本文を読み込めませんでした',
    retry: '再送',
    edit: '編集',
    discard: '破棄',
    discardTitle: '投稿を破棄しますか？',
    discardMessage: '投稿は公開されません。\nこの操作は元に戻せません。',
    discardConfirm: '投稿を破棄',
  },
});
