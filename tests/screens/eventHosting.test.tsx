import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EVENTS } from '@/domain/events/event';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { photos } from '@/shared/i18n/messages/photos';
import { places } from '@/shared/i18n/messages/places';
import { fillField, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setLibrarySelection } from '../support/app/mediaDevice';
import { setAirplaneMode } from '../support/app/network';
import { waitUntilSaved } from '../support/app/savedQueries';
import {
  addParticipant,
  createRunningEvent,
  createTestEvent,
  createTestHost,
  readParticipation,
} from '../support/events';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

test('a member without a verified address is asked to verify before hosting', async () => {
  await launchApp({ user: await createTestUser(), path: '/new-event' });

  expect(await screen.findByText(/^Hosts need a verified account/)).toBeOnTheScreen();
});

test('a draft survives a restart, and is published with its cover photo', async () => {
  await launchApp({ user: await createTestHost(), path: '/new-event' });
  await fillField('Title', 'Park patrol');
  await fillField('Description', 'One round of the park.');
  setLibrarySelection(['park.jpg']);
  await pressButton('Add a photo');
  await pressButton(photos.en.chooseFromLibrary);
  await screen.findByRole('button', { name: 'Change the photo' });

  await launchApp({ path: '/new-event' });
  await selectOption('Litter pickup');
  await pressButton(/Choose a place/);
  await fillField(places.en.search, '藤沢市');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Fujisawa/ }))[0]);
  await pressButton('Done');
  await fillField('Meeting point', 'East gate');
  await fillField('Capacity (optional)', '２５人');
  fireEvent(screen.getByLabelText('I am 18 or over'), 'valueChange', true);
  await pressButton('Publish event');

  await screen.findByRole('button', { name: 'Participants' });
  expect(await readDocuments(EVENTS)).toMatchObject([
    { title: 'Park patrol', capacity: 25, coverUrl: expect.any(String) },
  ]);
});

test("a host's offline tick survives a restart, and is sent on reconnecting", async () => {
  const event = await createRunningEvent();
  const participant = await addParticipant(event, 'Haruka');
  await launchApp({ user: event.host, path: `/event/${event.id}` });
  await pressButton('Check-in');
  await waitUntilSaved(event.host, 'Haruka');
  await setAirplaneMode(true);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Haruka' }));

  await launchApp({ path: `/check-in/${event.id}` });
  expect(await screen.findByRole('checkbox', { name: 'Haruka' })).toBeChecked();

  await setAirplaneMode(false);
  await waitFor(async () =>
    expect((await readParticipation(event, participant)).checkIn).not.toBeNull(),
  );
});

test("the poster has the event's link, and keeps the host's text as text", async () => {
  const event = await createTestEvent({ title: '<b>Clean-up</b>' });
  const { fileSharer, webOrigin } = await launchApp({
    user: event.host,
    path: `/event/${event.id}`,
  });

  await pressButton('Share');
  await pressButton('A4 poster (PDF)');

  await waitFor(() => expect(fileSharer.sharePdf).toHaveBeenCalled());
  const [, html] = fileSharer.sharePdf.mock.lastCall;
  expect(html).toContain(`${webOrigin}/event/${event.id}`);
  expect(html).toContain(`<h1>${escapeHtml(event.title)}</h1>`);
});
