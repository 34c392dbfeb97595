import { buildCalendarWeeks } from './calendarWeeks';

test.each([
  [2, 4, 0],
  [3, 5, 0],
  [8, 6, 6],
])(
  'buildCalendarWeeks gives month %d of 2027 %d weeks, from column %d',
  (month, weekCount, columnIndex) => {
    const weeks = buildCalendarWeeks({ kind: 'month', year: 2027, month }, []);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks[0].findIndex((day) => day.isInMonth)).toBe(columnIndex);
  },
);

test('buildCalendarWeeks puts each counted activity on its date', () => {
  const activities = [
    { post: { status: 'visible' }, activityDate: '2027-03-31' },
    { post: { status: 'hidden' }, activityDate: '2027-03-02' },
  ];

  const weeks = buildCalendarWeeks({ kind: 'month', year: 2027, month: 3 }, activities);

  expect(weeks.flat().filter((day) => day.activities.length > 0)).toMatchObject([
    { dayOfMonth: 31, activities: [activities[0]] },
  ]);
});
