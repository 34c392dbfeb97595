import { buildReminderSchedule, DEFAULT_REMINDER_SETTINGS } from './reminderSchedule';

// The device is in Honolulu, where 08:00 on Monday is 03:00 on Tuesday in Japan.
const MONDAY_MORNING = '2026-12-28T07:00:00-10:00';

function buildSchedule({ settings, activeDates = [], now = MONDAY_MORNING, offsetMs = 0 } = {}) {
  return buildReminderSchedule(
    { ...DEFAULT_REMINDER_SETTINGS, isEnabled: true, ...settings },
    activeDates,
    { now: new Date(now), offsetMs },
  );
}

describe('buildReminderSchedule', () => {
  test('is empty for the default settings', () => {
    expect(buildSchedule({ settings: DEFAULT_REMINDER_SETTINGS })).toEqual([]);
  });

  test("triggers at the device's time, for that instant's JST date", () => {
    expect(buildSchedule()[0]).toEqual({
      triggerAt: new Date('2026-12-28T08:00:00-10:00'),
      date: '2026-12-29',
    });
  });

  test.each([
    [MONDAY_MORNING, '2027-01-03T08:00:00-10:00'],
    ['2026-12-28T08:00:00-10:00', '2027-01-04T08:00:00-10:00'],
  ])('at %s ends with the seventh reminder at %s', (now, expected) => {
    const schedule = buildSchedule({ now });

    expect(schedule).toHaveLength(7);
    expect(schedule.at(-1).triggerAt).toEqual(new Date(expected));
  });

  test('includes only the selected weekdays', () => {
    const schedule = buildSchedule({ settings: { weekdays: [7] } });

    expect(schedule).toMatchObject([{ triggerAt: new Date('2027-01-03T08:00:00-10:00') }]);
  });

  test('omits a JST date that has a deed', () => {
    expect(buildSchedule({ activeDates: ['2026-12-29'] })[0].date).toBe('2026-12-30');
  });

  test("uses the server's date on a device whose clock is a day fast", () => {
    expect(buildSchedule({ offsetMs: -86_400_000 })[0].date).toBe('2026-12-28');
  });
});
