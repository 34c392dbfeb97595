import { defineMessages } from '../defineMessages';

export const timeline = defineMessages({
  en: {
    tabs: { japan: 'Japan', local: 'Local', events: 'Events' },
    newActivities: 'New activities',
    emptyTitle: 'No activities yet — post the first one',
    emptyMessage: 'Even five minutes counts.',
    offlineMessage: 'Showing saved posts',
    endOfList: 'You are all caught up',
  },
  ja: {
    tabs: { japan: '全国', local: '地元', events: 'イベント' },
    newActivities: '新しい活動',
    emptyTitle: 'まだ活動がありません\n最初の投稿をしましょう',
    emptyMessage: 'たった5分でも、立派な一善です。',
    offlineMessage: '保存済みの投稿を表示中',
    endOfList: 'すべての活動を表示しました',
  },
});
