import { defineMessages } from '../defineMessages';

export const wallet = defineMessages({
  en: {
    points_one: '{{count, number}} point',
    points_other: '{{count, number}} points',
    yen: '¥{{yen, number}}',
    bonus: '+{{count, number}} bonus',
    lists: {
      purchases: 'Purchases',
      tipsSent: 'Tips sent',
      tipsReceived: 'Tips received',
      payouts: 'Cash-outs',
    },
    emptyTitles: {
      purchases: 'No purchases yet',
      tipsSent: 'No tips sent yet',
      tipsReceived: 'No tips yet',
      payouts: 'No cash-outs yet',
    },
    emptyMessages: {
      purchases: 'Choose a pack above to start supporting local heroes.',
      tipsSent: 'Tap Tip on any activity to thank the person behind it.',
      tipsReceived: 'Post your good deeds, and neighbours can thank you with a tip.',
      payouts: 'You can cash out once you have received 1,000 points.',
    },
    statuses: {
      pending: 'Awaiting payment',
      refunded: 'Refunded',
      requested: 'Requested',
      processing: 'Processing',
      paid: 'Paid',
      failed: 'Failed',
      cancelled: 'Cancelled',
    },
    pointsReturned: '{{count, number}} points returned',
  },
  ja: {
    points_other: '{{count, number}}応援ポイント',
    yen: '¥{{yen, number}}',
    bonus: 'ボーナス +{{count, number}}',
    lists: {
      purchases: '購入履歴',
      tipsSent: '贈った応援',
      tipsReceived: '届いた応援',
      payouts: '出金履歴',
    },
    emptyTitles: {
      purchases: '購入履歴はありません',
      tipsSent: '贈った応援はありません',
      tipsReceived: '応援はまだありません',
      payouts: '出金履歴はありません',
    },
    emptyMessages: {
      purchases: '上のパックを選んで、まちのヒーローを応援しましょう。',
      tipsSent: '活動の「応援を贈る」ボタンから、感謝の気持ちを届けられます。',
      tipsReceived: '活動を投稿すると、まちの人から応援が届くことがあります。',
      payouts: '受け取った応援ポイントが1,000に達すると出金できます。',
    },
    statuses: {
      pending: '支払い待ち',
      refunded: '返金済み',
      requested: '申請済み',
      processing: '処理中',
      paid: '送金済み',
      failed: '失敗',
      cancelled: '取り消し',
    },
    pointsReturned: '{{count, number}}応援ポイントを返還',
  },
});
