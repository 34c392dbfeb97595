import { defineMessages } from '../defineMessages';

export const celebrations = defineMessages({
  en: {
    rankUp: 'Rank up',
    points: '{{points, number}} points for your town.',
    pointsAndHours_one: '{{points, number}} points and {{count, number}} hour for your town.',
    pointsAndHours_other: '{{points, number}} points and {{count, number}} hours for your town.',
    nextRank: 'Rank {{rank}} starts at {{points, number}}.',
    topRank: 'There is no higher rank. Thank you.',
    continue: 'Keep going',
    newBadge_one: 'New badge',
    newBadge_other: '{{count}} new badges',
    dismissBadge: 'Dismiss the badge',
  },
  ja: {
    rankUp: 'ランクアップ',
    points: 'まちのために{{points, number}} ptを積み重ねました。',
    pointsAndHours_other: 'まちのために{{count, number}}時間、{{points, number}} pt。',
    nextRank: 'ランク{{rank}}は{{points, number}} ptからです。',
    topRank: '最高ランクです。いつもありがとう。',
    continue: 'これからも続ける',
    newBadge_other: 'バッジを{{count}}個獲得',
    dismissBadge: 'バッジの表示を消す',
  },
});
