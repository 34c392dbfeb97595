import { calculatePayoutYen } from './payout';

test.each([
  [1_000, 900],
  [1_005, 905],
  [1_009, 909],
  [1_010, 909],
  [1_500, 1_350],
])('calculatePayoutYen converts %i points to %i yen', (points, expected) => {
  expect(calculatePayoutYen(points)).toBe(expected);
});
