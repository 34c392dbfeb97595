import { shiftDate } from '../time/calendar';
import { getDailyIdea } from './dailyIdea';

// Three years, with a leap day.
const DATES = Array.from({ length: 1_096 }, (_, index) => shiftDate('2027-01-01', index));

describe.each(['haruka', 'Zx81kLq0PbTn5VwYc3RdE7uHs2Ga'])('getDailyIdea for %s', (uid) => {
  const ideas = DATES.map((date) => getDailyIdea(uid, date));

  test('repeats no idea within 30 days', () => {
    const repeatedIdeas = ideas.filter((idea, index) =>
      ideas.slice(index + 1, index + 31).includes(idea),
    );

    expect(repeatedIdeas).toEqual([]);
  });

  test('returns only ideas that fit the month', () => {
    const mismatchedIdeas = ideas.filter(
      ({ months }, index) => months && !months.includes(Number(DATES[index].split('-')[1])),
    );

    expect(mismatchedIdeas).toEqual([]);
  });

  test('returns a seasonal idea in every month', () => {
    const seasonalDates = DATES.filter((_date, index) => ideas[index].months);

    expect(new Set(seasonalDates.map((date) => date.slice(0, 7))).size).toBe(36);
  });
});

test('getDailyIdea differs between users', () => {
  expect(getDailyIdea('haruka', '2027-03-26')).not.toBe(getDailyIdea('takeshi', '2027-03-26'));
});
