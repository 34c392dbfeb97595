import { EVENTS } from '@/domain/events/event';
import { buildCalendarLink } from '@/domain/web/links';
import { addParticipant, createTestEvent } from '../support/events';
import { writeDocument } from '../support/server';
import { fetchHtml } from '../support/webServer';

describe("an event's page", () => {
  const path = '/event/river';
  const calendarPath = buildCalendarLink('', 'river');

  test('has the place and the host, and neither a participant nor the code', async () => {
    const event = await createTestEvent({ eventId: 'river' });
    await addParticipant(event, 'Haruka');

    const html = await fetchHtml(path);

    expect(html).toMatch(/Under Ishikawa Bridge, Fujisawa.*Takeshi/s);
    expect(html).not.toMatch(new RegExp(`Haruka|${event.code}`));
  });

  test.each(['title', 'description', 'meetingPoint', 'groupName'])('escapes %s', async (field) => {
    await createTestEvent({ eventId: 'river', [field]: '<script>' });

    expect(await fetchHtml(path)).not.toContain('<script>');
  });

  test('says that the event is cancelled', async () => {
    await createTestEvent({ eventId: 'river' });
    await writeDocument(EVENTS, 'river', { state: 'cancelled' });

    expect(await fetchHtml(path)).toContain('This event is cancelled.');
  });

  test.each([path, calendarPath])(
    '%s of a hidden event equals that of a missing one',
    async (filePath) => {
      const expected = await fetchHtml(filePath);
      await createTestEvent({ eventId: 'river' });
      await writeDocument(EVENTS, 'river', { status: 'hidden' });

      expect(await fetchHtml(filePath)).toBe(expected);
    },
  );

  test('has a calendar file in UTC, in which the description stays text', async () => {
    await createTestEvent({ eventId: 'river', description: 'Gloves, hat\r\nEND:VEVENT' });
    await writeDocument(EVENTS, 'river', { startsAt: new Date('2027-03-28T09:00:00+09:00') });

    expect((await fetchHtml(calendarPath)).split('\r\n')).toEqual(
      expect.arrayContaining([
        'DTSTART:20270328T000000Z',
        'DTEND:20270328T020000Z',
        'DESCRIPTION:Gloves\\, hat\\nEND:VEVENT',
      ]),
    );
  });
});
