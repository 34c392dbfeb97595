import { defineMessages } from '../defineMessages';

export const pointHistory = defineMessages({
  en: {
    title: 'Point history',
    reasons: {
      'post-published': 'You posted an activity',
      'post-edited': 'You changed the time spent',
      'post-deleted': 'You deleted an activity',
      'post-hidden': 'A moderator hid your activity',
      'post-restored': 'Your activity was restored',
      'like-added_one': 'You received a like',
      'like-added_other': 'You received {{count, number}} likes',
      'like-removed_one': 'A like was taken back',
      'like-removed_other': '{{count, number}} likes were taken back',
    },
    deletedPost: '{{category}} on {{day}} (deleted)',
    reversal: {
      activity: 'Takes back {{activityPoints}} pts for the activity',
      likes_one: 'Takes back {{count, number}} pt for a like',
      likes_other: 'Takes back {{count, number}} pts for likes',
      both: 'Takes back {{activityPoints}} pts for the activity and {{likePoints, number}} for likes',
    },
    postUnavailable: 'This activity is no longer shown',
    earlierMonth: 'Applies to {{month}}',
    emptyTitle: 'No points yet',
    emptyMessage: 'Every point from your activities and likes will be listed here.',
  },
  ja: {
    title: 'ポイント履歴',
    reasons: {
      'post-published': '活動を投稿しました',
      'post-edited': '活動時間を変更しました',
      'post-deleted': '活動を削除しました',
      'post-hidden': '運営が活動を非表示にしました',
      'post-restored': '活動が再表示されました',
      'like-added_other': 'いいねを{{count, number}}件もらいました',
      'like-removed_other': 'いいねが{{count, number}}件取り消されました',
    },
    deletedPost: '{{day}}の{{category}}（削除済み）',
    reversal: {
      activity: '活動分の{{activityPoints}} ptを取り消し',
      likes_other: 'いいね分の{{count, number}} ptを取り消し',
      both: '活動分の{{activityPoints}} ptと、いいね分の{{likePoints, number}} ptを取り消し',
    },
    postUnavailable: 'この活動は表示されていません',
    earlierMonth: '{{month}}分に反映',
    emptyTitle: 'まだポイントがありません',
    emptyMessage: '活動やいいねで獲得したポイントが、\nここに記録されます。',
  },
});
