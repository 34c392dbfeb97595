import { DAILY_POST_COUNTS, getPostCount, incrementPostCount } from './dailyPostCounts';

const FORMAT_1_COUNTS = DAILY_POST_COUNTS.schema.parse({ date: '2027-03-10', postCount: 5 });

test.each(['2027-03-09', '2027-03-11'])(
  'incrementPostCount for %s keeps the count of a format-1 document',
  (date) => {
    const counts = incrementPostCount(FORMAT_1_COUNTS, date);

    expect([getPostCount(counts, '2027-03-10'), getPostCount(counts, date)]).toEqual([5, 1]);
  },
);

test.each([
  ['2027-04-09', { '2027-03-10': 5 }],
  ['2027-04-10', {}],
])('incrementPostCount for %s keeps the earlier counts %j', (date, expected) => {
  expect(incrementPostCount(FORMAT_1_COUNTS, date).earlierCounts).toEqual(expected);
});
