import { buildRecap } from './recap';

const POST = {
  status: 'visible',
  category: 'litter',
  activityDate: '2027-03-01',
  minutes: 30,
  likeCount: 2,
};

test('buildRecap counts a day with two posts once', () => {
  expect(buildRecap([POST, { ...POST, category: 'patrol', minutes: 60 }])).toMatchObject({
    dayCount: 1,
    minutes: 90,
    likeCount: 4,
    categories: [{ category: 'patrol' }, { category: 'litter' }],
  });
});

test.each([
  ['private', { dayCount: 1, minutes: 30, likeCount: 0 }],
  ['hidden', { dayCount: 0, minutes: 0, likeCount: 0 }],
])('buildRecap counts a %s post as %j', (status, expected) => {
  expect(buildRecap([{ ...POST, status }])).toMatchObject(expected);
});
