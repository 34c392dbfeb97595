import { resolveDateFilter } from './dateFilter';

test.each([
  ['today', '2027-03-26T15:00:00Z', '2027-03-27', '2027-03-27'],
  ['weekend', '2027-03-24T00:00:00Z', '2027-03-27', '2027-03-28'],
  ['weekend', '2027-03-28T00:00:00Z', '2027-03-27', '2027-03-28'],
  ['nextWeekend', '2027-03-28T00:00:00Z', '2027-04-03', '2027-04-04'],
])('resolveDateFilter resolves %s at %s to %s – %s', (filter, now, firstDate, lastDate) => {
  expect(resolveDateFilter(filter, new Date(now))).toEqual({ firstDate, lastDate });
});
