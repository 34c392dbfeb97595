import { fireEvent, screen } from '@testing-library/react-native';
import { POSTS } from '@/domain/posts/post';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import {
  composeLitterPickup,
  fillField,
  findAlert,
  pressButton,
  selectOption,
} from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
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

test('New Post keeps the text when the post cannot be sent', async () => {
  await composeLitterPickup('River clean-up');
  await setAirplaneMode(true);

  await pressButton('Post');

  await findAlert(/You are offline/);
  expect(screen.getByDisplayValue('River clean-up')).toBeOnTheScreen();
});
