import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { enqueuePost } from '@/features/composer/outbox/outboxActions';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createAccount } from '@/shared/account/account';
import { findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { buildLocalContent } from '../support/outbox';
import { createTestUser } from '../support/users';

const { setItem } = AsyncStorage;
const content = buildLocalContent();
let user;

beforeEach(async () => {
  user = await createTestUser();
});

afterEach(() => {
  AsyncStorage.setItem = setItem;
});

test('the app opens with a truncated profile', async () => {
  await AsyncStorage.setItem(`ichizen/${user.id}/profile/v1`, '{"id":"');

  await launchApp({ user });

  expect(await screen.findByLabelText('Rank C, 0 points')).toBeOnTheScreen();
});

describe('a truncated queued post', () => {
  beforeEach(async () => {
    await enqueuePost(getOutbox(createAccount(user.id)), 'post', content);
    const key = `ichizen/${user.id}/outbox/v2`;
    await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).slice(0, -60));
    await launchApp({ user });
    await screen.findByText(/Part of this saved post could not be read/);
  });

  test('shows its text and cannot be retried unchecked', () => {
    expect(screen.getByText(content.text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('publishes once it is saved in the editor', async () => {
    await pressButton('Edit');
    await pressButton(/^Save/);

    expect(await findAlert('+16 points')).toBeOnTheScreen();
  });
});

test('a queued card names storage while writes reject', async () => {
  await enqueuePost(getOutbox(createAccount(user.id)), 'post', content);
  AsyncStorage.setItem = () => Promise.reject(new Error('database or disk is full'));

  await launchApp({ user });

  expect(await screen.findByText(/Your phone’s storage is full/)).toBeOnTheScreen();
});
