import { getPeriodAt, getPeriodRange, listYears, shiftPeriod, splitIntoMonths } from './period';

test.each([
  ['month', 2027, 2, '2027-02-01', '2027-02-28'],
  ['month', 2028, 2, '2028-02-01', '2028-02-29'],
  ['year', 2027, 6, '2027-01-01', '2027-12-31'],
  ['fiscalYear', 2027, 3, '2026-04-01', '2027-03-31'],
  ['fiscalYear', 2027, 4, '2027-04-01', '2028-03-31'],
])(
  'getPeriodRange of the %s around %d-%d is %s to %s',
  (kind, year, month, firstDate, lastDate) => {
    expect(getPeriodRange({ kind, year, month })).toEqual({ firstDate, lastDate });
  },
);

test('getPeriodAt starts a year at midnight JST', () => {
  expect(getPeriodAt(new Date('2026-12-31T15:00:00Z'))).toEqual({
    kind: 'month',
    year: 2027,
    month: 1,
  });
});

test('splitIntoMonths carries a fiscal year into the next calendar year', () => {
  const months = splitIntoMonths({ kind: 'fiscalYear', year: 2026, month: 4 });

  expect(months.map(({ year, month }) => `${year}-${month}`).join(' ')).toBe(
    '2026-4 2026-5 2026-6 2026-7 2026-8 2026-9 2026-10 2026-11 2026-12 2027-1 2027-2 2027-3',
  );
});

test.each([
  ['month', -1, '2026-12-01'],
  ['month', 1, '2027-02-01'],
  ['year', -1, '2026-01-01'],
  ['fiscalYear', -1, '2025-04-01'],
])('shiftPeriod moves the %s of January 2027 by %d to %s', (kind, offset, firstDate) => {
  const period = shiftPeriod({ kind, year: 2027, month: 1 }, offset);

  expect(getPeriodRange(period).firstDate).toBe(firstDate);
});

test('listYears offers each year that can hold a post', () => {
  expect(listYears(new Date('2026-01-03'), new Date('2027-02-01'))).toEqual([2027, 2026, 2025]);
});
