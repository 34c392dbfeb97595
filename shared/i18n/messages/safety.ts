import { defineMessages } from '../defineMessages';

export const safety = defineMessages({
  en: {
    block: 'Block',
    blockAction: 'Block this user',
    blockTitle: 'Block {{name}}?',
    blockMessage:
      'You will not see each other’s posts or comments, and cannot like, comment on or tip each other. They are not notified.',
    blocked: 'Blocked. You can undo this in Settings.',
    unblock: 'Unblock',
    unblockAction: 'Unblock this user',
    unblocked: 'Unblocked',

    report: { post: 'Report this post', comment: 'Report this comment', user: 'Report this user' },
    reportPrivacy: 'Only moderators see your report. The person is never told who sent it.',
    reasons: { spam: 'Spam', abuse: 'Abuse', fake: 'Fake', other: 'Other' },
    reasonHints: {
      spam: 'Advertising, scams or repeated content',
      abuse: 'Harassment, hate or threats',
      fake: 'A made-up activity, stolen photos or impersonation',
      other: 'Private details, or anything else of concern',
    },
    note: 'Note (optional)',
    notePlaceholder: 'What should the moderators know?',
    sendReport: 'Send report',
    reportSent: 'Thank you. A moderator will review it.',
  },
  ja: {
    block: 'ブロックする',
    blockAction: 'このユーザーをブロック',
    blockTitle: '「{{name}}」をブロックしますか？',
    blockMessage:
      'お互いの投稿とコメントが表示されなくなり、いいね・コメント・応援もできなくなります。相手には通知されません。',
    blocked: 'ブロックしました。設定から解除できます。',
    unblock: '解除',
    unblockAction: 'ブロックを解除',
    unblocked: 'ブロックを解除しました',

    report: { post: 'この投稿を通報', comment: 'このコメントを通報', user: 'このユーザーを通報' },
    reportPrivacy: '通報は運営スタッフだけが確認します。誰が通報したかは相手に伝わりません。',
    reasons: { spam: 'スパム', abuse: '嫌がらせ', fake: '虚偽', other: 'その他' },
    reasonHints: {
      spam: '宣伝、詐欺、同じ内容の繰り返し',
      abuse: '誹謗中傷、差別、脅し',
      fake: '架空の活動、写真の無断使用、なりすまし',
      other: '個人情報の掲載など、気になること',
    },
    note: '補足（任意）',
    notePlaceholder: 'スタッフに伝えたいことがあればご記入ください',
    sendReport: '通報する',
    reportSent: '通報を受け付けました。スタッフが確認します。',
  },
});
