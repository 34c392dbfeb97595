import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ScrollView } from 'react-native';
import { POSTS } from '@/domain/posts/post';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { buildEmptyPostForm } from '@/features/composer/form/postForm';
import { saveDraft } from '@/features/composer/newPost/draft';
import { createAccount } from '@/shared/account/account';
import {
  composeLitterPickup,
  fillField,
  findAlert,
  pressButton,
  selectOption,
} from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setLibrarySelection } from '../support/app/mediaDevice';
import { setAirplaneMode } from '../support/app/network';
import { waitUntilSaved } from '../support/app/savedQueries';
import { createTestPosts } from '../support/posts';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

let user;

beforeEach(async () => {
  user = await createTestUser();
  await launchApp({ user });
});

test('New Post names each missing field', async () => {
  await pressButton('New activity');

  await pressButton('Post');

  expect(await findAlert('Choose a category.')).toBeOnTheScreen();
  expect(await findAlert('Describe what you did.')).toBeOnTheScreen();
  expect(await findAlert('Choose how long it took.')).toBeOnTheScreen();
});

test('New Post previews the points of full-width minutes', async () => {
  await composeLitterPickup('River clean-up');

  await selectOption('Other');
  await fillField('Minutes (5–720)', '１５０');

  expect(await screen.findByText('+25 points')).toBeOnTheScreen();
});

test('New Post previews 0 points once the daily cap is reached', async () => {
  await createTestPosts(user, { postCount: 5 });

  await composeLitterPickup('River clean-up');

  expect(await screen.findByText('Daily limit of 5 reached')).toBeOnTheScreen();
  expect(screen.getByText('+0 points')).toBeOnTheScreen();
});

test("New Post counts the day's earlier posts after an offline restart", async () => {
  await createTestPosts(user, { postCount: 4 });
  await composeLitterPickup('River clean-up');
  await pressButton('Post');
  await findAlert('+16 points');
  await waitUntilSaved(user, '"postCount":5,"earlierCounts"');
  await setAirplaneMode(true);

  await launchApp({ path: '/new-post' });

  expect(await screen.findByText('Daily limit of 5 reached')).toBeOnTheScreen();
});

test('New Post offers dates back to seven days ago', async () => {
  await composeLitterPickup('River clean-up');

  await pressButton(/^Date of the activity/);
  fireEvent.press((await screen.findAllByRole('radio', { name: /day/ })).at(-1));
  await pressButton('Post');

  await findAlert('+16 points');
  expect(await readDocuments(POSTS)).toMatchObject([
    { activityDate: shiftDate(getJstDate(new Date()), -7) },
  ]);
});

test('New Post scrolls to the first invalid field', async () => {
  await pressButton('New activity');
  await selectOption('Litter pickup');
  fireEvent(screen.getByLabelText('Description'), 'layout', {
    nativeEvent: { layout: { y: 240 } },
  });

  await pressButton('Post');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 240 }));
});

test.each(['Child support', 'Elderly support', 'Crime-prevention patrol'])(
  'New Post shows the reminder about faces and routes for %s',
  async (category) => {
    await composeLitterPickup('Walked with the school group');
    expect(screen.queryByText(/faces and regular routes/)).not.toBeOnTheScreen();

    await selectOption(category);

    expect(await screen.findByText(/faces and regular routes/)).toBeOnTheScreen();
  },
);

test('New Post navigates to the unfiltered Timeline from another tab', async () => {
  await pressButton('Category, All');
  await selectOption('Crime-prevention patrol');
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await composeLitterPickup('River clean-up');

  await pressButton('Post');

  await findAlert('+16 points');
  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  expect(await screen.findByTestId('post-card')).toHaveTextContent(/River clean-up/);
});

describe('the draft', () => {
  test('survives a killed app with its photos', async () => {
    await composeLitterPickup('River clean-up');
    setLibrarySelection(['a.jpg', 'b.jpg']);
    await pressButton('Library');
    await screen.findByLabelText('Remove photo 2');

    await launchApp({ path: '/new-post' });
    await pressButton('Post');

    await findAlert('+16 points');
    expect(await readDocuments(POSTS)).toMatchObject([
      { text: 'River clean-up', photoUrls: [expect.any(String), expect.any(String)] },
    ]);
  });

  test('keeps the photos that are being added when the screen is closed', async () => {
    let resolveSelection;
    launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (resolveSelection = resolve)));
    await composeLitterPickup('River clean-up');
    await pressButton('Library');
    await screen.findByRole('button', { name: 'Post', disabled: true });
    await pressButton('Close');
    await screen.findByText('Adding your photos…');

    resolveSelection({ assets: [{ uri: 'a.jpg' }, { uri: 'b.jpg' }] });
    await pressButton('New activity');

    expect(await screen.findByLabelText('Remove photo 2')).toBeOnTheScreen();
  });

  test('is removed once the post is queued', async () => {
    await composeLitterPickup('River clean-up');
    await setAirplaneMode(true);
    await pressButton('Post');
    await screen.findByText('Waiting to upload');

    await pressButton('New activity');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });

  test('asks about a date from an earlier day', async () => {
    const values = {
      ...buildEmptyPostForm(subDays(new Date(), 2), 'public'),
      text: 'River clean-up',
    };
    await saveDraft(createAccount(user.id), { postId: 'draft', values });

    await pressButton('New activity');

    expect(await screen.findByText(/This date is from your draft/)).toBeOnTheScreen();
  });
});
