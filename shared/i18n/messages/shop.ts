import { defineMessages } from '../defineMessages';

export const shop = defineMessages({
  en: {
    title: 'Point Shop',
    balance: 'Support points',
    balancePurpose: 'For tipping local heroes',
    choosePack: 'Choose a pack',
    noBonus: 'No bonus',
    bestValue: 'Best value',
    buy: 'Buy {{count, number}} points for {{price}}',
    notice: "Support points are only for tips. They never expire and don't count toward your rank.",
    offline: 'Reconnect to buy points.',
    negativeBalance:
      'A refund took your balance below zero. You can tip again once it is positive.',
    outcomes: {
      credited: 'Purchase complete: {{count, number}} points',
      pending: 'Waiting for your payment',
      unconfirmed: 'Checking your purchase…',
      cancelled: 'Purchase cancelled',
      refunded: 'This purchase was refunded',
    },
    failed: 'The store could not complete the purchase. Please try again.',
    pending: 'A payment is pending. Your points arrive once the store completes it.',
    unconfirmed:
      'A purchase is not confirmed yet. We keep trying, and you will not be charged again.',
    unavailableTitle: 'Purchases are unavailable',
    unavailableMessage:
      'The store is not offering packs right now. You can still tip with the points you have.',
  },
  ja: {
    title: '応援ポイントショップ',
    balance: '応援ポイント',
    balancePurpose: 'ヒーローに届けよう',
    choosePack: 'パックを選ぶ',
    noBonus: 'ボーナスなし',
    bestValue: 'お得',
    buy: '{{count, number}}応援ポイントを{{price}}で購入',
    notice: 'ヒーローへの応援にだけ使えます。\n期限はなく、ランクには影響しません。',
    offline: '購入には接続が必要です。',
    negativeBalance: '返金により残高がマイナスです。プラスに戻ると、また応援を贈れます。',
    outcomes: {
      credited: '{{count, number}}応援ポイントを購入しました',
      pending: 'お支払いをお待ちしています',
      unconfirmed: '購入を確認しています…',
      cancelled: '購入をキャンセルしました',
      refunded: 'この購入は返金済みです',
    },
    failed: 'ストアで購入を完了できませんでした。もう一度お試しください。',
    pending: '支払い待ちの購入があります。お支払いが完了すると応援ポイントが届きます。',
    unconfirmed: '購入を自動で再確認しています。\n二重請求の心配はありません。',
    unavailableTitle: '現在購入できません',
    unavailableMessage: 'ただいまパックを販売していません。\nお手持ちの応援ポイントは使えます。',
  },
});
