import { defineMessages } from '../defineMessages';

export const profile = defineMessages({
  en: {
    settings: 'Settings',
    edit: 'Edit profile',
    streak: '{{count}}-week streak',
    postCount: 'Posts',
    likeCount: 'Likes received',
    tipCount: 'Tips received',
    recentActivities: 'Recent activities',
    noActivitiesTitle: 'No activities yet',
    noOwnActivities: 'Even five minutes counts. Your first post earns points and a badge.',
    noMemberActivities: 'Their good deeds will appear here.',
    unavailableTitle: 'This profile is not available',
    unavailableMessage: 'The account may be hidden or deleted.',
    goBack: 'Go back',
  },
  ja: {
    settings: '設定',
    edit: 'プロフィールを編集',
    streak: '{{count}}週連続',
    postCount: '投稿',
    likeCount: 'もらったいいね',
    tipCount: 'もらった応援',
    recentActivities: '最近の活動',
    noActivitiesTitle: 'まだ活動がありません',
    noOwnActivities: '5分の活動でも大丈夫。最初の投稿でポイントとバッジがもらえます。',
    noMemberActivities: '活動が投稿されると、ここに表示されます。',
    unavailableTitle: 'このユーザーは表示できません',
    unavailableMessage: 'アカウントが非表示になっているか、削除された可能性があります。',
    goBack: '前の画面に戻る',
  },
});
