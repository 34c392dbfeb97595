import { defineMessages } from '../defineMessages';

export const safety = defineMessages({
  en: {
    block: 'Block',
    blockAction: 'Block this user',
    blockTitle: 'Block {{name, person}}?',
    blockMessage:
      'You will not see each other’s posts or comments, and cannot like, comment on or tip each other. Their comments on your posts are hidden from everyone. They are not notified.',
    alsoReport: 'Report too',
    blocked: 'Blocked. You can undo this in Settings.',
    unblock: 'Unblock',
    unblockAction: 'Unblock this user',
    unblocked: 'Unblocked',
    blockedUsers: 'Blocked users',
    blockedUsersNote:
      'You and these users cannot see or react to each other’s posts. They are not notified.',
    noBlocksTitle: 'You have not blocked anyone',
    noBlocksMessage: 'To block someone, open the menu on their post, comment or profile.',
    blockedProfileTitle: 'You have blocked {{name, person}}',
    blockedProfileMessage: 'You cannot see this person’s activities or interact with them.',

    report: {
      post: 'Report this post',
      comment: 'Report this comment',
      event: 'Report this event',
      user: 'Report this user',
    },
    reportPrivacy: 'Only moderators see your report. The person is never told who sent it.',
    reasons: { spam: 'Spam', abuse: 'Abuse', fake: 'Fake', other: 'Other' },
    reasonHints: {
      spam: 'Adverts, scams or repeats',
      abuse: 'Harassment, hate or threats',
      fake: 'Made up, stolen or impersonated',
      other: 'Private details, or anything else',
    },
    note: 'Note (optional)',
    notePlaceholder: 'What should we know?',
    sendReport: 'Send report',
    reportSent: 'Thank you. A moderator will review it.',
  },
  ja: {
    block: 'ブロックする',
    blockAction: 'このユーザーをブロック',
    blockTitle: '{{name, person}}をブロックしますか？',
    blockMessage:
      'お互いの投稿が見えなくなり、やりとりもできません。あなたの投稿への相手のコメントは全員に非表示になります。相手には通知されません。',
    alsoReport: '通報もする',
    blocked: 'ブロックしました。\n設定から解除できます。',
    unblock: '解除する',
    unblockAction: 'ブロックを解除',
    unblocked: 'ブロックを解除しました',
    blockedUsers: 'ブロック中のユーザー',
    blockedUsersNote: 'お互いの投稿は表示されません。\n相手には通知されません。',
    noBlocksTitle: 'ブロック中の人はいません',
    noBlocksMessage: '投稿・コメント・プロフィールのメニューからブロックできます。',
    blockedProfileTitle: '{{name, person}}をブロック中です',
    blockedProfileMessage: 'このユーザーの活動は表示されず、やりとりもできません。',

    report: {
      post: 'この投稿を通報',
      comment: 'このコメントを通報',
      event: 'このイベントを通報',
      user: 'このユーザーを通報',
    },
    reportPrivacy: '通報は運営スタッフだけが確認します。\n誰が通報したかは相手に伝わりません。',
    reasons: { spam: 'スパム', abuse: '嫌がらせ', fake: '虚偽', other: 'その他' },
    reasonHints: {
      spam: '宣伝、詐欺、同じ内容の繰り返し',
      abuse: '誹謗中傷、差別、脅し',
      fake: '架空の活動、盗用、なりすまし',
      other: '個人情報の掲載など、気になること',
    },
    note: '補足（任意）',
    notePlaceholder: '運営スタッフに伝えたいこと',
    sendReport: '通報する',
    reportSent: '通報を受け付けました。運営スタッフが確認します。',
  },
});
