import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { markCelebrationsShown } from '@/dev/seed/progress';
import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import { getDailyIdea } from '@/domain/ideas/dailyIdea';
import { POSTS } from '@/domain/posts/post';
import { getJstDate, getJstMonth, shiftMonth } from '@/domain/time/calendar';
import { composeLitterPickup, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createTestPost } from '../support/posts';
import {
  readDocument,
  readDocuments,
  server,
  setServerTime,
  writeDocument,
} from '../support/server';
import { createTestUser } from '../support/users';

test("a new user posts today's idea in two taps, and sees the challenge's progress", async () => {
  const user = await createTestUser();
  const { category, minutes, en } = getDailyIdea(user.id, getJstDate(new Date()));
  await launchApp({ user });
  expect(await screen.findByText(/earns 10 points or more/)).toBeOnTheScreen();

  await pressButton('I did it');
  await pressButton('Post');

  await waitFor(() => expect(screen.getByTestId('points-toast')).toHaveTextContent(/1 of 5 days/));
  expect(await readDocuments(POSTS)).toMatchObject([{ category, minutes, text: en.postText }]);
  expect(screen.queryByRole('button', { name: 'I did it' })).toBeNull();
});

test('"I did it" keeps a saved draft', async () => {
  await launchApp({ user: await createTestUser() });
  await composeLitterPickup('Unfinished text');
  await pressButton('Close');

  await pressButton('I did it');
  await pressButton('Post');
  await screen.findByTestId('points-toast');
  await pressButton('New activity');

  expect(await screen.findByDisplayValue('Unfinished text')).toBeOnTheScreen();
});

describe('after five active days of last month', () => {
  const month = shiftMonth(getJstMonth(new Date()), -1);

  async function launchWithPendingCelebration(celebrationId) {
    setServerTime(`${month}-15T12:00:00+09:00`);
    const user = await createTestUser();
    for (const day of [11, 12, 13, 14, 15]) {
      await createTestPost(user, { activityDate: `${month}-${day}` });
    }
    setServerTime(new Date().toISOString());
    await markCelebrationsShown(server, user.id);
    const { shownIds } = await readDocument(CELEBRATIONS, user.id);
    await writeDocument(CELEBRATIONS, user.id, {
      shownIds: shownIds.filter((id) => id !== celebrationId),
    });
    await launchApp({ user });
    await waitFor(async () =>
      expect((await readDocument(CELEBRATIONS, user.id)).shownIds).toContain(celebrationId),
    );
  }

  test('the stamp is celebrated, and recorded as shown for every device', async () => {
    await launchWithPendingCelebration(`stamp-${month}`);

    expect(await screen.findByRole('heading', { name: /challenge complete/ })).toBeOnTheScreen();
  });

  test('the recap opens as a share card, and is recorded as shown for every device', async () => {
    await launchWithPendingCelebration(`recap-${month}`);

    await waitFor(() => expect(screen.getByTestId('share-card')).toHaveTextContent(/5 days.*5\sh/));
  });
});

describe('an enabled reminder', () => {
  let reminders;

  beforeEach(async () => {
    const user = await createTestUser({ email: 'taro@example.com' });
    ({ reminders } = await launchApp({ user, path: '/reminder' }));
    fireEvent(await screen.findByRole('switch', { name: 'Remind me' }), 'valueChange', true);
    await selectOption('19:30');
    await waitFor(() => expect(reminders.listReminders()).toHaveLength(7));
  });

  test('opens its idea on a tap', async () => {
    const reminder = reminders.listReminders()[3];

    act(() => reminders.emitTap(reminder));

    expect(await screen.findByRole('heading', { name: reminder.body })).toBeOnTheScreen();
  });

  test('is cancelled by a sign-out', async () => {
    act(() => router.navigate('/settings'));

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByText('Continue anonymously');
    await waitFor(() => expect(reminders.listReminders()).toEqual([]));
  });
});
