import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { PLAIN_SECURE_STORE } from '@/dev/standIns/plainSecureStore';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { buildIdempotencyKey } from '@/features/payments/tips/idempotencyKey';
import { sendTip } from '@/functions/src/tips/sendTip';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';
import { composeLitterPickup, findAlert, pressButton } from '../support/app/actions';
import { verifyAddress } from '../support/app/emailCodes';
import { launchApp, quitApp } from '../support/app/launchApp';
import { dropNextRequest, dropNextResponse } from '../support/app/lostResponses';
import { setAirplaneMode } from '../support/app/network';
import { createHero, createSupporter, expectBalances } from '../support/money';
import { createTestPost } from '../support/posts';
import { readDocuments, server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

/** quitApp rejects the requests in flight, whose handlers a killed process would never run. */
async function killApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await quitApp();
  await new Promise(setImmediate);
  await AsyncStorage.multiSet(entries);
}

function disconnectDevice() {
  return setAirplaneMode(true);
}

describe('a tip without a response', () => {
  let supporter;
  let hero;

  beforeEach(async () => {
    [supporter, hero] = await Promise.all([createSupporter(100), createHero()]);
  });

  async function tipPost() {
    await createTestPost(hero);
    await launchApp({ user: supporter });
    await pressButton('Tip');
    await confirmTip();
  }

  async function confirmTip() {
    await pressButton('Send 50 points');
    await pressButton('Confirm and send');
  }

  test("is reported in place of a second tip from the hero's profile", async () => {
    void dropNextResponse('sendTip', () => new Promise(() => {}));
    await tipPost();
    await waitFor(() => expectBalances(supporter, { supportBalance: 50 }));
    await killApp();
    let failRequest;
    void dropNextRequest('sendTip', () => new Promise((resolve) => (failRequest = resolve)));
    await launchApp({ path: `/user/${hero.id}` });

    await pressButton('Send a tip');
    await screen.findByText(/checking whether it arrived/);
    await waitFor(() => failRequest());

    expect(await screen.findByRole('button', { name: 'Send a new tip' })).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 50 });
  });

  test('does not replace a later tip on the same post', async () => {
    void dropNextResponse('sendTip', disconnectDevice);
    await tipPost();
    await screen.findByText(/We do not know yet/);
    await setAirplaneMode(false);
    await pressButton('Done');

    await pressButton('Tip');
    await confirmTip();

    await screen.findByText('Thank you!');
    await expectBalances(supporter, { supportBalance: 0 });
  });

  describe('stored by format 1', () => {
    beforeEach(() =>
      createDeviceStorage(supporter.id).write(
        { name: `tipNonce/${hero.id}/null`, version: 1 },
        'nonce',
      ),
    );

    test('is reported at launch if it arrived', async () => {
      const id = await buildIdempotencyKey(PLAIN_SECURE_STORE, 'nonce');
      await supporter.call(sendTip, { id, toId: hero.id, postId: null, amount: 30 });

      await launchApp({ user: supporter });

      expect(await findAlert(/You sent 30 points to .?Takeshi/)).toBeOnTheScreen();
      expect(await createDeviceStorage(supporter.id).listNames('tipNonce/')).toEqual([]);
    });

    test('is reported at launch if it did not arrive', async () => {
      await launchApp({ user: supporter });

      expect(await findAlert(/earlier tip was not sent/)).toBeOnTheScreen();
    });
  });
});

test('a correct code can be submitted again after its token exchange has failed', async () => {
  await launchApp();
  await pressButton('Sign in with e-mail');
  void dropNextRequest('accounts:signInWithCustomToken', disconnectDevice);
  await verifyAddress('taro@example.com');
  await findAlert(/could not confirm/);
  await setAirplaneMode(false);

  await pressButton('Verify');

  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

test('the deletion dialog cannot be cancelled while its request runs', async () => {
  await launchApp({ user: await createTestUser(), path: '/delete-account' });
  void dropNextRequest('deleteAccount', () => new Promise(() => {}));

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  expect(await screen.findByRole('button', { name: 'Cancel', disabled: true })).toBeOnTheScreen();
});

test('sign-out removes an unsent post that the server has already published', async () => {
  await launchApp({ user: await createSupporter() });
  void dropNextResponse('createPost', () => new Promise(() => {}));
  await composeLitterPickup('River clean-up');
  await pressButton('Post');
  await waitFor(async () => expect(await readDocuments(POSTS)).toHaveLength(1));
  void dropNextResponse('createPost', () => new Promise(() => {}));
  await launchApp({ path: '/settings' });

  await pressButton('Sign out');
  await pressButton('Sign out and lose data');

  await screen.findByText('Continue anonymously');
  expect(await readDocuments(POSTS)).toMatchObject([{ status: 'deleted' }]);
});

describe('after Firebase has ended the session,', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
    await launchApp({ user });
    await screen.findByRole('tab', { name: 'Timeline' });
    await quitApp();
    await server.auth.deleteUser(user.id);
  });

  test('a second phone removes the data of a deleted account', async () => {
    await writeDocument(USERS, user.id, { status: 'deleted' });

    await launchApp();

    await screen.findByText(/its data is now removed from this phone/);
    expect(await createDeviceStorage(user.id).listNames('')).toEqual([]);
  });

  test('Welcome explains a link whose response never arrived', async () => {
    await writeDocument(USERS, user.id, { emailVerified: true });

    await launchApp();

    expect(await screen.findByText(/^Your address was linked/)).toBeOnTheScreen();
  });

  test('the launch link opens after a restart and a new sign-in', async () => {
    await createTestUser({ email: 'taro@example.com' });
    await launchApp({ path: '/shop' });
    await screen.findByText('Sign in with e-mail');
    await launchApp();

    await pressButton('Sign in with e-mail');
    await verifyAddress('taro@example.com');

    expect(await screen.findByText('Choose a pack')).toBeOnTheScreen();
  });
});
