import {
  buildEmptyEventForm,
  buildEventFormSchema,
  getFormStart,
  getRepeatDate,
} from './eventForm';

function listIssues(values) {
  const result = buildEventFormSchema().safeParse({
    ...buildEmptyEventForm(new Date()),
    ...values,
  });
  return result.error.issues.map(({ message }) => message);
}

test('an empty form names each missing field', () => {
  expect(listIssues({}).sort()).toEqual([
    'categoryRequired',
    'eventAdultRequired',
    'eventPlaceRequired',
    'eventRequired.description',
    'eventRequired.meetingPoint',
    'eventRequired.title',
  ]);
});

test.each([
  [{ capacity: 'many' }, 'eventCapacityInvalid'],
  [{ minutes: '10' }, 'eventMinutesInvalid'],
  [{ date: '2020-01-01' }, 'eventStartInvalid'],
])('a form with %j has the issue %s', (values, message) => {
  expect(listIssues(values)).toContain(message);
});

test('getFormStart reads the date and time in Asia/Tokyo', () => {
  expect(getFormStart({ date: '2027-03-28', time: '07:30' })).toEqual(
    new Date('2027-03-27T22:30:00Z'),
  );
});

test.each([
  ['2027-03-28', '2027-03-28', '2027-04-25'],
  ['2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-01-09', '2027-03-20', '2027-04-10'],
])('getRepeatDate moves %s, on %s, to %s', (date, today, expected) => {
  expect(getRepeatDate(date, today)).toBe(expected);
});
