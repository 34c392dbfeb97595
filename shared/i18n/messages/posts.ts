import { defineMessages } from '../defineMessages';

export const posts = defineMessages({
  en: {
    like_one: 'Like, {{count, number}} like',
    like_other: 'Like, {{count, number}} likes',
    unknownAuthor: 'A neighbour',
    edited: 'edited',

    title: 'Activity',
    unavailableTitle: 'This activity is\nno longer available',
    unavailableMessage: 'It may have been deleted or hidden.',
    unavailableAction: 'See other activities',
    underReview: {
      title: 'Under review',
      message: 'Only you can see this activity for now. You keep its points.',
    },
    authorHidden: {
      title: 'Hidden',
      message:
        'A moderator hid your profile, so only you can see this activity. You keep its points.',
    },
    hidden: {
      title: 'Hidden',
      message: 'A moderator hid this activity and took back its points. Only you can see it.',
    },

    menu: 'More options',
    shareLink: 'Share link',
    linkMessage: 'A good deed on Ichizen: {{category}}\n{{url}}',
    edit: 'Edit activity',
    delete: 'Delete activity',
    deleteTitle: 'Delete this activity?',
    deleteMessage: 'You keep any tips. This cannot be undone.',
    deletePointsMessage_one:
      'You lose the {{count, number}} point from it and its likes, but keep any tips. This cannot be undone.',
    deletePointsMessage_other:
      'You lose the {{count, number}} points from it and its likes, but keep any tips. This cannot be undone.',
    deleteConfirm: 'Delete',
    deleted: 'Activity deleted',
  },
  ja: {
    like_other: 'いいね、{{count, number}}件',
    unknownAuthor: 'ご近所さん',
    edited: '編集済み',

    title: '活動',
    unavailableTitle: 'この活動は表示できません',
    unavailableMessage: '削除されたか、\n非表示になった可能性があります。',
    unavailableAction: 'ほかの活動を見る',
    underReview: {
      title: '確認中',
      message: '現在、あなたにだけ表示されています。ポイントはそのままです。',
    },
    authorHidden: {
      title: '非表示',
      message:
        '運営がプロフィールを非表示にしたため、この活動はあなたにだけ表示されています。ポイントはそのままです。',
    },
    hidden: {
      title: '非表示',
      message:
        '運営がこの活動を非表示にし、ポイントを取り消しました。あなたにだけ表示されています。',
    },

    menu: 'その他の操作',
    shareLink: 'リンクをシェア',
    linkMessage: 'Ichizenの一日一善：{{category}}\n{{url}}',
    edit: '活動を編集',
    delete: '活動を削除',
    deleteTitle: '活動を削除しますか？',
    deleteMessage: '受け取った応援は残ります。\nこの操作は元に戻せません。',
    deletePointsMessage_other:
      'いいねの分を含む{{count, number}} ptが取り消されます。受け取った応援は残ります。\nこの操作は元に戻せません。',
    deleteConfirm: '削除する',
    deleted: '活動を削除しました',
  },
});
