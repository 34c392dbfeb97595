import { defineMessages } from '../defineMessages';

export const accountDeletion = defineMessages({
  en: {
    title: 'Delete account',
    removedTitle: 'What goes',
    removedProfile: 'Your e-mail address, name and photo',
    removedContent: 'Your activities, photos, comments and likes, and any unsent posts',
    forfeitedTitle: 'What you forfeit, without a refund',
    heroPoints: 'Hero points, rank and badges',
    supportPoints: 'Support points',
    receivedPoints: 'Tips not cashed out',
    keptTitle: 'What stays',
    keptPoints: 'The tips that you gave, and the points from your likes older than 30 days',
    keptSuspension:
      'The record of your suspension, for a year. Your e-mail address cannot be used until then.',
    keptRecords: 'Records of points and payments, no longer linked to you',
    unconfirmedPurchase:
      'A purchase is not confirmed yet. If you delete now, you forfeit its points too.',
    pendingPayout: 'You can delete your account once your cash-out has finished.',
    cancelledPayout:
      'If you delete now, your cash-out is cancelled, and you forfeit its {{points, number}} points too.',
    start: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone. Your activities and points cannot be restored.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted. Thank you for your good deeds.',
  },
  ja: {
    title: 'アカウントを削除',
    removedTitle: '削除されるもの',
    removedProfile: '名前・写真・メールアドレス',
    removedContent: '活動・写真・コメント・いいねと、未送信の投稿',
    forfeitedTitle: '失効するもの（払い戻しはできません）',
    heroPoints: 'ポイント・ランク・バッジ',
    supportPoints: '応援ポイント',
    receivedPoints: '受け取った応援（未出金）',
    keptTitle: '残るもの',
    keptPoints: '贈った応援ポイントと、30日より前のいいねで届けたポイント',
    keptSuspension: '利用停止の記録（1年間保管し、その間は同じメールアドレスで登録できません）',
    keptRecords: 'ポイントと支払いの記録（匿名化して保管します）',
    unconfirmedPurchase: '確認中の購入があります。今削除すると、その応援ポイントも失効します。',
    pendingPayout: '出金の手続きが完了すると、アカウントを削除できます。',
    cancelledPayout:
      '今削除すると、申請中の出金は取り消され、その{{points, number}}応援ポイントも失効します。',
    start: 'アカウントを削除する',
    confirmTitle: '本当に削除しますか？',
    confirmMessage: '活動の記録やポイントは、\n元に戻せません。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました。これまでの活動をありがとうございました。',
  },
});
