export const EVENT_PAGE_TEXTS = {
  en: {
    when: 'When (Japan time)',
    where: 'Meeting point',
    host: 'Host',
    announcement: 'From the host',
    addToCalendar: 'Add to calendar',
    open: 'Open to join',
    full: 'This event is full.',
    cancelled: 'This event is cancelled.',
    ended: 'This event has ended.',
    formatResult: (peopleCount: number, duration: string): string =>
      `Finished: ${peopleCount} took part, ${duration} in total`,
  },
  ja: {
    when: '日時',
    where: '集合場所',
    host: '主催',
    announcement: '主催者より',
    addToCalendar: 'カレンダーに追加',
    open: '参加者募集中',
    full: '定員に達しました。',
    cancelled: 'このイベントは中止になりました。',
    ended: 'このイベントは終了しました。',
    formatResult: (peopleCount: number, duration: string): string =>
      `終了しました：${peopleCount}人が参加、延べ${duration}`,
  },
};
