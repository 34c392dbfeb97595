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
      'like-added': 'You received a like',
      'like-removed': 'A like was taken back',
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
      'like-added': 'いいねをもらいました',
      'like-removed': 'いいねが取り消されました',
    },
    postUnavailable: 'この活動は表示されていません',
    earlierMonth: '{{month}}分に反映',
    emptyTitle: 'まだポイントがありません',
    emptyMessage: '活動やいいねで獲得したポイントが、\nここに記録されます。',
  },
});
