import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { addNotification } from '@/functions/src/notifications/addNotification';
import { buildPushMessage } from '@/functions/src/push/buildPushMessage';
import { composeLitterPickup, doubleTapButton, pressButton } from '../support/app/actions';
import { verifyAddress } from '../support/app/emailCodes';
import { launchApp } from '../support/app/launchApp';
import { createTestComment } from '../support/comments';
import { addReports, buildTarget } from '../support/moderation';
import { createTestPost } from '../support/posts';
import { readDocuments, server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

let actor;
let user;

beforeEach(async () => {
  actor = await createTestUser({ displayName: 'Mei' });
  user = await createTestUser({ email: 'haruka@example.com' });
});

async function addTipNotifications(sender, count) {
  const batch = server.firestore.batch();
  const tip = {
    type: 'tip',
    userId: user.id,
    actorId: sender.id,
    targetId: 'tip',
    postId: null,
    amount: 50,
  };
  for (let index = 0; index < count; index += 1) addNotification(server, batch, tip);
  await batch.commit();
}

function waitForDocumentCount(definition, filters, expected) {
  return waitFor(async () =>
    expect(await readDocuments(definition, filters)).toHaveLength(expected),
  );
}

describe('Notifications', () => {
  test('leads from the bell to a new comment', async () => {
    const post = await createTestPost(user);
    await launchApp({ user });
    await screen.findByRole('button', { name: 'Notifications' });
    await createTestComment(actor, post, { text: 'Spotless!' });

    await pressButton('Notifications, 1 unread');
    await pressButton(/Mei commented: “Spotless!”/);

    expect(await screen.findByTestId('comment')).toHaveTextContent(/Spotless!/);
  });

  test('marks an opened notification as read', async () => {
    await createTestComment(actor, await createTestPost(user));
    await launchApp({ user, path: '/notifications' });

    await pressButton(/Mei commented/);

    await waitForDocumentCount(NOTIFICATIONS, { read: true }, 1);
  });

  test('opens a post once for a double tap', async () => {
    await createTestComment(actor, await createTestPost(user));
    await launchApp({ user, path: '/notifications' });
    await doubleTapButton(/Mei commented/);
    await screen.findByTestId('comment');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test("returns from a notice about the user's profile", async () => {
    await addReports(buildTarget('user', user), 3);
    await launchApp({ user, path: '/notifications' });
    await pressButton(/Your profile was reported/);
    await screen.findByText('Under review');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('quotes a comment as plain text', async () => {
    const text = '<bold>{{count}}</bold> &amp; $t(ui.back)';
    await createTestComment(actor, await createTestPost(user), { text });

    await launchApp({ user });
    await pressButton(/^Notifications/);

    expect(await screen.findByText(`Mei commented: “${text}”`)).toBeOnTheScreen();
  });

  test('marks all as read, beyond the loaded pages', async () => {
    await addTipNotifications(actor, 22);
    await launchApp({ user });
    await pressButton('Notifications, 5+ unread');

    await pressButton('Mark all read');

    await waitForDocumentCount(NOTIFICATIONS, { read: true }, 22);
  });

  test("counts and pages past a full page of a blocked user's notifications", async () => {
    const blockedUser = await createTestUser();
    await addTipNotifications(actor, 1);
    await addTipNotifications(blockedUser, 21);
    await writeDocument(
      BLOCKS,
      getBlockId(user.id, blockedUser.id),
      buildBlock(user.id, blockedUser.id),
    );

    await launchApp({ user });
    await pressButton('Notifications, 1 unread');

    await waitFor(() =>
      expect(screen.getByTestId('notification')).toHaveTextContent(/Mei sent you 50 points/),
    );
  });
});

describe('push', () => {
  test('is not offered before the first post', async () => {
    await launchApp({ user });

    await screen.findByText('No activities yet — post the first one');
    expect(screen.queryByText('Turn on')).not.toBeOnTheScreen();
  });

  test('registers the device from the offer on the visit after the first post', async () => {
    await launchApp({ user });
    await composeLitterPickup('Beach clean');
    await pressButton('Post');
    await pressButton('Dismiss the badge');
    expect(screen.queryByText('Turn on')).not.toBeOnTheScreen();
    await launchApp();

    await pressButton('Turn on');

    await waitForDocumentCount(DEVICE_TOKENS, { userId: user.id }, 1);
  });

  test('registers the device again for the session that linking an address starts', async () => {
    await launchApp({ user: actor, path: '/settings' });
    await pressButton('Turn on');
    await waitForDocumentCount(DEVICE_TOKENS, { userId: actor.id }, 1);
    const [{ signedInAt }] = await readDocuments(DEVICE_TOKENS);
    // Auth records the start of a session in whole seconds.
    await waitFor(() => expect(Date.now() - signedInAt).toBeGreaterThan(1_000));

    await pressButton('Link an e-mail address');
    await verifyAddress('mei@example.com');

    await waitForDocumentCount(DEVICE_TOKENS, { signedInAt }, 0);
    expect(await readDocuments(DEVICE_TOKENS)).toHaveLength(1);
  });

  test('unregisters the device at sign-out', async () => {
    await launchApp({ user });
    fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
    await pressButton('Settings');
    await pressButton('Turn on');
    await waitForDocumentCount(DEVICE_TOKENS, { userId: user.id }, 1);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByText('Continue anonymously');
    expect(await readDocuments(DEVICE_TOKENS)).toEqual([]);
  });

  test('opens the target of the tap that launched the app', async () => {
    await createTestComment(actor, await createTestPost(user), { text: 'Spotless!' });
    const [notification] = await readDocuments(NOTIFICATIONS);

    const { push } = await launchApp({ user });
    push.emitTap(buildPushMessage(notification, 'en').payload);

    expect(await screen.findByTestId('comment')).toHaveTextContent(/Spotless!/);
  });
});
