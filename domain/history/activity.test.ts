import { buildActivities } from './activity';
import { sumActivities } from './activityTotals';

const CONFIRMATION = {
  eventId: 'river',
  activityDate: '2027-03-28',
  category: 'litter',
  minutes: 120,
};
const POST = { ...CONFIRMATION, status: 'visible', audience: 'public', pointsAwarded: 22 };

test.each([
  ['no post', [], 1, 120],
  ['its post', [POST], 1, 120],
  ['a private post', [{ ...POST, status: 'private', audience: 'private' }], 1, 120],
  ['a hidden post', [{ ...POST, status: 'hidden' }], 1, 120],
  ['a shorter post', [{ ...POST, minutes: 60 }], 1, 120],
  ['a longer post', [{ ...POST, minutes: 180 }], 1, 180],
  ['a post moved to another date', [{ ...POST, activityDate: '2027-03-27' }], 2, 240],
  ['an unrelated post', [{ ...POST, eventId: null }], 2, 240],
])(
  'buildActivities counts 120 confirmed minutes once with %s',
  (_name, posts, activityCount, minutes) => {
    const totals = sumActivities(buildActivities(posts, [CONFIRMATION]));

    expect(totals).toMatchObject({ activityCount, minutes, confirmedMinutes: 120 });
  },
);

test("buildActivities keeps confirmed time in the event's category", () => {
  const activities = buildActivities([{ ...POST, category: 'disaster' }], [CONFIRMATION]);

  expect(activities).toMatchObject([{ category: 'litter' }]);
});

test('buildActivities sorts a confirmation between the posts by date', () => {
  const posts = ['2027-03-29', '2027-03-01'].map((activityDate) => ({
    ...POST,
    eventId: null,
    activityDate,
  }));

  const dates = buildActivities(posts, [CONFIRMATION]).map(({ activityDate }) => activityDate);

  expect(dates).toEqual(['2027-03-29', '2027-03-28', '2027-03-01']);
});
