import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { grantBalance } from '@/dev/billing/moneyActions';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { SAVED_PROFILE, saveSessionUid } from '@/features/auth/services/deviceData';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';
import { composeLitterPickup, fillField, findAlert, pressButton } from '../support/app/actions';
import { verifyAddress } from '../support/app/emailCodes';
import { launchApp, quitApp } from '../support/app/launchApp';
import { dropNextRequest } from '../support/app/lostResponses';
import { setAirplaneMode } from '../support/app/network';
import { createTestPost } from '../support/posts';
import { readDocuments, server, writeDocument } from '../support/server';
import { createTestUser, grantPoints } from '../support/users';

const EMAIL = 'taro@example.com';

let user;

beforeEach(async () => {
  user = await createTestUser();
  await grantPoints(user, 120);
});

async function openSettings() {
  const services = await launchApp({ user, path: '/settings' });
  await screen.findByRole('switch', { name: 'Likes' });
  return services;
}

async function listStoredKeys({ id }) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));
}

async function linkAddress() {
  await pressButton('Link an e-mail address');
  await verifyAddress(EMAIL);
  await pressButton('Done');
}

test('linking an address keeps the account', async () => {
  const { firebase } = await openSettings();

  await linkAddress();

  await screen.findByText(EMAIL);
  expect(firebase.auth.currentUser.uid).toBe(user.id);
});

test('Settings shows an address once it is linked', async () => {
  await openSettings();

  await linkAddress();

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
});

test('verifying an address in the Tip Sheet returns to the tip', async () => {
  await createTestPost(await createTestUser());
  await launchApp({ user });
  await pressButton('Tip');

  await pressButton('Verify e-mail address');
  await verifyAddress(EMAIL);

  expect(await screen.findByRole('radio', { name: '50 points' })).toBeOnTheScreen();
});

describe('linking a taken address', () => {
  beforeEach(async () => {
    await grantPoints(await createTestUser({ email: EMAIL }), 300);
    await launchApp({ user, path: '/link-email' });
    await verifyAddress(EMAIL);
  });

  test('names the points that a switch loses', async () => {
    expect(
      await screen.findByText(/lose it for good, with its posts and 120 points/),
    ).toBeOnTheScreen();
  });

  test('replaces and deletes the account after a switch', async () => {
    await pressButton('Switch and lose this account');

    expect(await screen.findByLabelText('Rank C, 300 points')).toBeOnTheScreen();
    expect(await user.readProfile()).toMatchObject({ status: 'deleted' });
    expect(await listStoredKeys(user)).toEqual([]);
  });
});

test('signing out of an unlinked account names the points that it loses', async () => {
  await openSettings();

  await pressButton('Sign out');

  expect(
    await screen.findByText(/lose it for good, with its posts and 120 points/),
  ).toBeOnTheScreen();
});

test('signing out of an unlinked account deletes it, with its data and files', async () => {
  const { fileStore } = await openSettings();
  const clearFiles = jest.spyOn(fileStore, 'clear');
  await pressButton('Sign out');

  await pressButton('Sign out and lose data');

  await screen.findByRole('button', { name: 'Continue anonymously' });
  await waitFor(() => expect(clearFiles).toHaveBeenCalledWith(user.id));
  expect(await user.readProfile()).toMatchObject({ status: 'deleted' });
  expect(await listStoredKeys(user)).toEqual([]);
});

describe('the sign-out warning', () => {
  async function openSignOutDialog() {
    fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
    await pressButton('Settings');
    await pressButton('Sign out');
  }

  test('names the tips that an unlinked account loses', async () => {
    await grantBalance(server, user.id, 'receivedBalance', 1_200);
    await launchApp({ user });

    await openSignOutDialog();

    expect(await screen.findByText(/lose the ¥1,200 in tips/)).toBeOnTheScreen();
  });

  test('mentions tips offline, where their amount is unknown', async () => {
    await launchApp({ user });
    await screen.findByLabelText('Rank C, 120 points');
    await setAirplaneMode(true);

    await openSignOutDialog();

    expect(await screen.findByText(/lose any tips/)).toBeOnTheScreen();
  });

  test("mentions a linked account's draft", async () => {
    await launchApp({ user: await createTestUser({ email: EMAIL }) });
    await composeLitterPickup('River clean-up');
    await pressButton('Close');

    await openSignOutDialog();

    expect(await screen.findByText(/draft and unsent comments/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out and lose data' })).toBeOnTheScreen();
  });

  test('mentions a typed comment', async () => {
    await launchApp({ user, path: `/post/${(await createTestPost(user)).id}` });
    await fillField('Comment', 'See you there');
    await pressButton('Back');

    await openSignOutDialog();

    expect(await screen.findByText(/draft and unsent comments/)).toBeOnTheScreen();
  });
});

describe('with an unsent post,', () => {
  beforeEach(async () => {
    await writeDocument(USERS, user.id, { emailVerified: true });
    await launchApp({ user });
    await screen.findByLabelText('Rank C, 120 points');
    await setAirplaneMode(true);
    await composeLitterPickup('First account');
    await pressButton('Post');
    await screen.findByText('Waiting to upload');
    await launchApp({ path: '/settings' });
    await pressButton('Sign out');
  });

  test('the sign-out warning counts it', async () => {
    expect(await screen.findByText(/1 post has not been uploaded yet/)).toBeOnTheScreen();
  });

  test('the next account neither sees nor uploads it', async () => {
    const nextUser = await createTestUser({ email: EMAIL });
    await pressButton('Sign out and lose data');

    await pressButton('Sign in with e-mail');
    await setAirplaneMode(false);
    await verifyAddress(EMAIL);
    await composeLitterPickup('Second account');
    await pressButton('Post');
    await findAlert('+16 points');

    expect(await readDocuments(POSTS)).toMatchObject([
      { authorId: nextUser.id, text: 'Second account' },
    ]);
    expect(screen.queryByText('First account')).toBeNull();
  });
});

test('an account that is deleted while the app runs returns to Welcome', async () => {
  await openSettings();

  await writeDocument(USERS, user.id, { status: 'deleted' });

  expect(await screen.findByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});

test('an account that Auth no longer has returns to Welcome at the next start', async () => {
  await openSettings();
  await quitApp();
  await server.auth.deleteUser(user.id);

  await launchApp();

  expect(await screen.findByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});

test("a launch link opens when the saved profile is not that of Auth's user", async () => {
  await launchApp({ user: await createTestUser({ displayName: 'Second user' }) });
  await screen.findByRole('tab', { name: 'Timeline' });
  await quitApp();
  await saveSessionUid(user.id);
  await createDeviceStorage(user.id).write(SAVED_PROFILE, await user.readProfile());
  // Auth reports its user only after the saved profile has opened the link.
  const lookup = dropNextRequest('accounts:lookup', () => screen.findByDisplayValue('Test member'));

  await launchApp({ path: '/edit-profile' });
  await lookup;

  expect(await screen.findByDisplayValue('Second user')).toBeOnTheScreen();
});
