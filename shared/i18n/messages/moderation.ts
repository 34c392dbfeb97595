import { defineMessages } from '../defineMessages';

export const moderation = defineMessages({
  en: {
    title: 'Moderation',
    staff: 'Staff',
    open: {
      tab: 'Open',
      emptyTitle: 'No open reports',
      emptyMessage: 'Everything has been reviewed. Pull down to check again.',
    },
    resolved: {
      tab: 'Resolved',
      emptyTitle: 'No decisions yet',
      emptyMessage: 'Each decision is listed here, and can be undone.',
    },

    targets: { post: 'Post', comment: 'Comment', event: 'Event', user: 'User' },
    autoHidden: 'Auto-hidden',
    ownerSuspended: 'User suspended',
    quotedNote: '“{{note}}”',
    noNote: 'No note',
    firstReported: 'First report: {{age}}',
    detailsHint: 'Shows the full content and every report',
    detailsTitle: 'As reported',
    openPost: 'Open the post',
    openProfile: 'Open the profile',

    actions: { dismiss: 'Dismiss', hide: 'Hide', suspend: 'Suspend' },
    hideTitles: {
      post: 'Hide this post?',
      comment: 'Hide this comment?',
      event: 'Hide this event?',
      user: 'Hide {{name, person}}?',
    },
    hideMessages: {
      post: 'Only its author will see it, and the points that it earned are reversed. You can undo this under Resolved.',
      comment:
        'It leaves the thread, and its author is notified. You can undo this under Resolved.',
      event:
        'Only its host will see it, and nobody can join or check in. You can undo this under Resolved.',
      user: 'Their profile, posts and comments are hidden from others, but they can still use the app. You can undo this under Resolved.',
    },
    confirmHide: 'Hide from everyone',
    suspendTitle: 'Suspend {{name, person}}?',
    suspendMessage:
      'All their content is hidden, they can no longer use the app, and their balances are frozen. You can undo this under Resolved.',
    confirmSuspend: 'Suspend user',

    decisions: { dismiss: 'Dismissed', hide: 'Hidden', suspend: 'User suspended' },
    undo: 'Undo',
    outcomes: {
      dismiss: 'Reports dismissed',
      hide: 'Hidden from everyone',
      suspend: 'The user is suspended',
      undo: 'Undone. The item is open again.',
      undoWhileSuspended: 'Undone. Another decision keeps the user suspended.',
    },
  },
  ja: {
    title: '通報の管理',
    staff: '運営スタッフ',
    open: {
      tab: '未対応',
      emptyTitle: '未対応の通報はありません',
      emptyMessage: 'すべて確認済みです。下に引くと更新できます。',
    },
    resolved: {
      tab: '対応済み',
      emptyTitle: '対応履歴はありません',
      emptyMessage: '対応した項目はここに表示され、あとから取り消せます。',
    },

    targets: { post: '投稿', comment: 'コメント', event: 'イベント', user: 'ユーザー' },
    autoHidden: '自動非表示',
    ownerSuspended: '利用停止中',
    quotedNote: '「{{note}}」',
    noNote: '補足なし',
    firstReported: '最初の通報：{{age}}',
    detailsHint: '内容の全文とすべての通報を表示します',
    detailsTitle: '通報された内容',
    openPost: '投稿を開く',
    openProfile: 'プロフィールを開く',

    actions: { dismiss: '却下', hide: '非表示', suspend: '利用停止' },
    hideTitles: {
      post: 'この投稿を非表示にしますか？',
      comment: 'このコメントを非表示にしますか？',
      event: 'このイベントを非表示にしますか？',
      user: '{{name, person}}を非表示にしますか？',
    },
    hideMessages: {
      post: '投稿者以外には表示されなくなり、この投稿で得たポイントは取り消されます。「対応済み」から元に戻せます。',
      comment: 'コメント欄に表示されなくなり、投稿者に通知されます。「対応済み」から元に戻せます。',
      event:
        '主催者以外には表示されなくなり、参加もチェックインもできなくなります。「対応済み」から元に戻せます。',
      user: 'プロフィール・投稿・コメントがほかの人に表示されなくなります。アプリは引き続き利用できます。「対応済み」から元に戻せます。',
    },
    confirmHide: '非表示にする',
    suspendTitle: '{{name, person}}を利用停止にしますか？',
    suspendMessage:
      'すべての投稿とコメントが非表示になり、アプリも残高も使えなくなります。「対応済み」から元に戻せます。',
    confirmSuspend: '利用停止にする',

    decisions: { dismiss: '通報を却下', hide: '非表示', suspend: '利用停止' },
    undo: '元に戻す',
    outcomes: {
      dismiss: '通報を却下しました',
      hide: '非表示にしました',
      suspend: '利用停止にしました',
      undo: '未対応に戻しました',
      undoWhileSuspended: '未対応に戻しました。別の対応による利用停止は続いています。',
    },
  },
});
