import { defineMessages } from '../defineMessages';

export const units = defineMessages({
  en: {
    pointsEarned_one: '+{{count, number}} point',
    pointsEarned_other: '+{{count, number}} points',
    pointsEarnedShort: '+{{count, number}} pts',
    minutes: '{{count, number}} min',
    hours: '{{hours, number}} h',
    hoursAndMinutes: '{{hours, number}} h {{minutes}} min',
    justNow: 'Just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
  },
  ja: {
    pointsEarned_other: '+{{count, number}} pt',
    pointsEarnedShort: '+{{count, number}} pt',
    minutes: '{{count, number}}分',
    hours: '{{hours, number}}時間',
    hoursAndMinutes: '{{hours, number}}時間{{minutes}}分',
    justNow: 'たった今',
    minutesAgo: '{{count}}分前',
    hoursAgo: '{{count}}時間前',
  },
});
