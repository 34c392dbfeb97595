import { buildActivities, buildPostActivity } from '../history/activity';
import { buildRecap } from './recap';

const POST = {
  status: 'visible',
  category: 'litter',
  activityDate: '2027-03-01',
  minutes: 30,
  likeCount: 2,
};

test('buildRecap counts a day with two posts once', () => {
  const posts = [POST, { ...POST, category: 'patrol', minutes: 60 }];

  expect(buildRecap(posts.map(buildPostActivity))).toMatchObject({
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
  expect(buildRecap([buildPostActivity({ ...POST, status })])).toMatchObject(expected);
});

test('buildRecap includes confirmed time that has no post', () => {
  const confirmation = { eventId: 'river', category: 'litter', activityDate: '2027-03-02' };

  expect(buildRecap(buildActivities([POST], [{ ...confirmation, minutes: 120 }]))).toMatchObject({
    dayCount: 2,
    minutes: 150,
  });
});
