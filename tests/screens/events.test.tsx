import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { buildCheckInLink } from '@/domain/events/checkInCode';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { auth } from '@/shared/i18n/messages/auth';
import { fillField, findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { denyPermission } from '../support/app/mediaDevice';
import { setAirplaneMode } from '../support/app/network';
import { waitUntilSaved } from '../support/app/savedQueries';
import {
  addParticipant,
  checkInToEvent,
  createRunningEvent,
  createTestEvent,
  finishTestEvent,
} from '../support/events';
import { createTestPost } from '../support/posts';
import { createTestUser } from '../support/users';

const TITLE = 'Hikiji River clean-up';

async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function scanCode(data) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  act(() => camera.props.onBarcodeScanned({ data }));
}

async function openCheckIn() {
  const event = await createRunningEvent();
  await launchApp({ user: await createTestUser(), path: `/event/${event.id}` });
  await pressButton('Check in');
  return event;
}

test("the Events tab lists the member's prefecture, and then all of Japan", async () => {
  await createTestEvent();
  await createTestEvent({ title: 'Snow patrol', landmark: searchPlaces('札幌市')[0] });
  await launchApp({ user: await createTestUser({ prefecture: '14' }) });

  await openTab('Events');
  await screen.findByText(TITLE);
  expect(screen.queryByText('Snow patrol')).not.toBeOnTheScreen();

  await pressButton('In Kanagawa');
  await selectOption('All of Japan');
  expect(await screen.findByText('Snow patrol')).toBeOnTheScreen();
});

test("Local shows the area's next event", async () => {
  await createTestEvent();
  await launchApp({ user: await createTestUser({ prefecture: '14' }) });

  await openTab('Local');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('an open event shows that another member has taken the last place', async () => {
  const event = await createTestEvent({ capacity: 2 });
  await addParticipant(event);
  await launchApp({ user: await createTestUser(), path: `/event/${event.id}` });
  await screen.findByText('1 place left');

  await addParticipant(event);

  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
});

test('a joined event opens from My events after an offline start', async () => {
  const event = await createTestEvent();
  const user = await createTestUser();
  await launchApp({ user, path: `/event/${event.id}` });
  await pressButton('Join');
  await waitUntilSaved(user, TITLE);

  await setAirplaneMode(true);
  await launchApp({ path: '/my-events' });
  fireEvent.press(await screen.findByText(TITLE));

  expect(await screen.findByText('Under Ishikawa Bridge')).toBeOnTheScreen();
  expect(screen.getByText('You are going')).toBeOnTheScreen();
});

test("scanning the host's QR code checks a walk-in in", async () => {
  const { id, code } = await openCheckIn();
  await scanCode('https://example.com');
  await findAlert('That is not this event’s check-in code.');

  await scanCode(buildCheckInLink(id, code));

  expect(await screen.findByText('You are checked in')).toBeOnTheScreen();
});

test('a denied camera leaves the typed code', async () => {
  denyPermission('camera');
  const { code } = await openCheckIn();

  await fillField(auth.en.code, `${code.slice(0, 3)} ${code.slice(3)}`);
  fireEvent.press(screen.getAllByRole('button', { name: 'Check in' }).at(-1));

  expect(await screen.findByText('You are checked in')).toBeOnTheScreen();
});

test('the result offers a prefilled post, whose card names the host and the event', async () => {
  const event = await createRunningEvent();
  const user = await createTestUser();
  await checkInToEvent(user, event);
  await finishTestEvent(event);
  await launchApp({ user, path: `/event/${event.id}` });

  await pressButton('Post my activity · +22 points');
  await pressButton('Post');

  expect(
    await screen.findByText(/^Confirmed by .?Takeshi.? · Hikiji River clean-up$/),
  ).toBeOnTheScreen();
});

test("an open result shows a participant's new post", async () => {
  const event = await createRunningEvent();
  const participant = await createTestUser();
  await checkInToEvent(participant, event);
  await finishTestEvent(event);
  await launchApp({ user: event.host, path: `/event/${event.id}` });
  await screen.findByText('Host again');

  const post = await createTestPost(participant, { eventId: event.id });

  expect(await screen.findByRole('link', { name: post.text })).toBeOnTheScreen();
});
