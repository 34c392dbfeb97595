import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { shiftDate } from '@/domain/time/calendar';
import { fillField, findAlert, pressButton, selectOption } from '../support/app/actions';
import { LAST_YEAR, selectMonth, selectYear } from '../support/app/history';
import { launchApp, quitApp } from '../support/app/launchApp';
import {
  addParticipant,
  checkInToEvent,
  createRunningEvent,
  finishTestEvent,
} from '../support/events';
import { createPostOn, writePostsOn } from '../support/history';
import { createTestPost } from '../support/posts';
import { setServerTime } from '../support/server';
import { createTestUser } from '../support/users';

/** Presses an export button, and resolves to the text that `shareFile` receives. */
async function exportFile(buttonName, shareFile) {
  await pressButton(buttonName);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.lastCall[1];
}

async function enableOption(name) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);
}

describe('the activity report', () => {
  test('covers several years and several pages of posts', async () => {
    const firstDate = `${LAST_YEAR - 2}-01-01`;
    setServerTime(`${firstDate}T12:00:00+09:00`);
    const user = await createTestUser();
    await writePostsOn(
      user,
      Array.from({ length: 250 }, (_, index) => shiftDate(firstDate, index * 4)),
    );
    const { fileSharer } = await launchApp({ user, path: '/activity-report' });

    await pressButton(/^Period, /);
    await selectOption('Since I joined');

    expect(await screen.findByLabelText('Time given, 125 h')).toBeOnTheScreen();
    const csv = await exportFile('CSV', fileSharer.shareCsv);
    expect(parse(csv, { header: true }).data).toHaveLength(250);
  });

  test("exports History's period as a PDF that is named after it", async () => {
    const user = await createTestUser();
    await createPostOn(user, `${LAST_YEAR}-05-01`, { text: 'Night round' });
    const { fileSharer } = await launchApp({ user, path: '/history' });
    await selectYear(LAST_YEAR);
    await selectMonth('May');
    await pressButton('Export and share');
    await pressButton('Activity report (PDF, CSV)');

    await exportFile('Export PDF', fileSharer.sharePdf);

    expect(fileSharer.sharePdf).toHaveBeenCalledWith(
      `ichizen-report_${LAST_YEAR}-05-01_${LAST_YEAR}-05-31.pdf`,
      expect.stringContaining('Night round'),
    );
  });

  test('prints the name that was saved before a restart', async () => {
    const user = await createTestUser();
    await createTestPost(user);
    await launchApp({ user, path: '/activity-report' });
    await pressButton(/^Name and school/);
    await fillField('Full name', 'Haruka Ishii');
    await pressButton('Save');
    await screen.findByText('Haruka Ishii');
    await quitApp();

    const { fileSharer } = await launchApp({ path: '/activity-report' });

    expect(await exportFile('Export PDF', fileSharer.sharePdf)).toContain('Haruka Ishii');
  });

  test('includes a private activity once that option is on', async () => {
    const user = await createTestUser();
    await createTestPost(user, { text: 'Shopping next door', audience: 'private' });
    const { fileSharer } = await launchApp({ user, path: '/activity-report' });
    await screen.findByText('Nothing to report yet');

    await enableOption('Private activities');

    expect(await exportFile('CSV', fileSharer.shareCsv)).toContain('Shopping next door');
  });

  test('shows an error when the file cannot be created', async () => {
    const user = await createTestUser();
    await createTestPost(user);
    const { fileSharer } = await launchApp({ user, path: '/activity-report' });
    fileSharer.shareCsv.mockRejectedValue(new Error('no space left on device'));

    await pressButton('CSV');

    expect(await findAlert(/The file could not be created/)).toBeOnTheScreen();
  });
});

describe('after an event with one of two participants checked in,', () => {
  let event;
  let participant;

  beforeEach(async () => {
    event = await createRunningEvent();
    participant = await addParticipant(event, 'Haruka');
    await addParticipant(event, 'Kenji');
    await checkInToEvent(participant, event);
    await finishTestEvent(event, { guestCount: 23 });
  });

  test("the participant's History names the event and its host without a post", async () => {
    await launchApp({ user: participant, path: '/history' });

    expect(await screen.findByTestId('activity-row')).toHaveTextContent(
      /Hikiji River clean-up.*2 h.*Confirmed by Takeshi/,
    );
  });

  test("the host's report of the period has the totals and no participant's name", async () => {
    const { fileSharer } = await launchApp({ user: event.host, path: '/host-report' });

    const html = await exportFile('Export PDF', fileSharer.sharePdf);

    expect(html).toContain('>50 h<');
    expect(html).not.toContain('Haruka');
  });

  test("the host's report of the event names those who came on request", async () => {
    const path = `/host-report?eventId=${event.id}`;
    const { fileSharer } = await launchApp({ user: event.host, path });

    await enableOption('Participants’ names');

    const csv = await exportFile('CSV', fileSharer.shareCsv);
    expect(csv).toContain('Haruka');
    expect(csv).not.toContain('Kenji');
  });
});
