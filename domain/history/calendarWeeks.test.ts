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

test('buildCalendarWeeks puts each visible post on its activity date', () => {
  const visiblePost = { status: 'visible', activityDate: '2027-03-31' };
  const hiddenPost = { status: 'hidden', activityDate: '2027-03-02' };

  const weeks = buildCalendarWeeks({ kind: 'month', year: 2027, month: 3 }, [
    visiblePost,
    hiddenPost,
  ]);

  expect(weeks.flat().filter((day) => day.posts.length > 0)).toMatchObject([
    { dayOfMonth: 31, posts: [visiblePost] },
  ]);
});
