import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMMENTS } from '@/domain/comments/comment';
import { EVENTS } from '@/domain/events/event';
import { POSTS } from '@/domain/posts/post';
import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { REPORTS } from '@/domain/safety/report';
import { enqueuePost, updateQueuedPost } from '@/features/composer/outbox/outboxActions';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { readQueuedPosts } from '@/features/composer/outbox/savedOutbox';
import { createAccount } from '@/shared/account/account';
import {
  composeLitterPickup,
  fillField,
  findAlert,
  pressButton,
  selectOption,
} from '../support/app/actions';
import { verifyAddress } from '../support/app/emailCodes';
import { launchApp } from '../support/app/launchApp';
import { setLibrarySelection } from '../support/app/mediaDevice';
import { createTestComment } from '../support/comments';
import { createRunningEvent, readEvent } from '../support/events';
import { addReports, buildTarget, createTestModerator } from '../support/moderation';
import { createHero, createSupporter, expectBalances } from '../support/money';
import { buildLocalContent } from '../support/outbox';
import { createTestPost } from '../support/posts';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

/**
 * The first response of each of `callables` is dropped. `run` does what a member does, and expects
 * the real outcome. tests/functions/lostResponseRows.test.ts requires a row for each callable.
 */
export const LOST_RESPONSE_ROWS = [
  {
    callables: ['requestSignInCode', 'verifySignInCode', 'createProfile'],
    async run() {
      await launchApp();
      await pressButton('Sign in with e-mail');
      await verifyAddress('taro@example.com');
      await fillField('Display name', 'Taro');
      await pressButton('Get started');
      await screen.findByRole('tab', { name: 'Timeline' });
    },
  },
  {
    callables: ['requestLinkCode', 'verifyLinkCode'],
    async run() {
      const { firebase } = await launchApp({ user: await createTestUser(), path: '/link-email' });
      await verifyAddress('taro@example.com');
      await screen.findByText('Your address is linked');
      await waitFor(() => expect(firebase.auth.currentUser.email).toBe('taro@example.com'));
    },
  },
  {
    callables: ['updateProfile'],
    async run() {
      await launchApp({ user: await createTestUser(), path: '/edit-profile' });
      await fillField('Display name', 'Taro');
      await pressButton('Save');
      await findAlert('Profile updated');
    },
  },
  {
    callables: ['setPrivacyOption', 'setWebSharing'],
    async run() {
      const user = await createTestUser();
      const post = await createTestPost(user);
      await launchApp({ user, path: '/privacy' });
      fireEvent(await screen.findByRole('switch', { name: /on the web/ }), 'valueChange', true);
      act(() => router.navigate(`/post/${post.id}`));
      await pressButtons('Share', 'Stop sharing on the web', 'Stop sharing');
      await findAlert('No longer shared on the web');
    },
  },
  {
    callables: ['deleteAccount'],
    async run() {
      await launchApp({ user: await createTestUser(), path: '/delete-account' });
      await pressButtons('Delete my account', 'Delete permanently');
      await findAlert(/has been deleted/);
    },
  },
  {
    callables: ['registerDeviceToken', 'unregisterDeviceToken'],
    async run() {
      await launchApp({ user: await createSupporter(), path: '/settings' });
      await pressButton('Turn on');
      await waitFor(async () => expect(await readDocuments(DEVICE_TOKENS)).toHaveLength(1));
      await pressButtons('Sign out', 'Yes, sign out');
      await screen.findByText('Continue anonymously');
      expect(await readDocuments(DEVICE_TOKENS)).toEqual([]);
    },
  },
  {
    callables: ['createPost'],
    async run() {
      await launchApp({ user: await createTestUser() });
      await composeLitterPickup('River clean-up');
      await pressButton('Post');
      await findAlert(/\+16/);
      expect(await readDocuments(POSTS)).toHaveLength(1);
    },
  },
  {
    callables: ['cancelPost', 'removePhoto'],
    async run() {
      const user = await createTestUser();
      const account = createAccount(user.id);
      const photos = [{ fileName: 'beach.jpg', url: 'media://beach' }];
      await enqueuePost(getOutbox(account), 'post', buildLocalContent({ photos }));
      await updateQueuedPost(getOutbox(account), 'post', () => ({
        wasSubmitted: true,
        isDiscarded: true,
      }));
      await launchApp({ user, path: '/about' });
      await waitFor(async () => expect(await readQueuedPosts(account.storage)).toEqual([]));
    },
  },
  {
    callables: ['uploadPhoto', 'editPost'],
    async run() {
      await openOwnPost('/edit-post');
      setLibrarySelection(['beach.jpg']);
      await pressButton('Library');
      await screen.findByRole('button', { name: /^Remove photo/ });
      await pressButton('Save');
      await findAlert('Changes saved');
    },
  },
  {
    callables: ['deletePost'],
    async run() {
      await openOwnPost('/post');
      await pressButtons('More options', 'Delete activity', 'Delete');
      await findAlert('Activity deleted');
    },
  },
  {
    callables: ['setLike', 'createComment'],
    async run() {
      await openOtherPost();
      await pressButton(/^Like, 0/);
      await fillField('Comment', 'Spotless!');
      await pressButton('Send comment');
      await screen.findByRole('button', { name: /^Options for the comment/ });
      expect(screen.getByRole('button', { name: /^Like, 1/ })).toBeOnTheScreen();
      expect(await readDocuments(COMMENTS)).toHaveLength(1);
    },
  },
  {
    callables: ['deleteComment'],
    async run() {
      const { user, post } = await openOwnPost('/post');
      await createTestComment(user, post);
      await pressButtons(/^Options for the comment/, 'Delete comment', 'Delete');
      await screen.findByText(/^No comments yet/);
    },
  },
  {
    callables: ['createReport'],
    async run() {
      await openOtherPost();
      await pressButtons('More options', 'Report this post');
      await selectOption('Abuse');
      await pressButton('Send report');
      await findAlert('Thank you. A moderator will review it.');
      expect(await readDocuments(REPORTS)).toHaveLength(1);
    },
  },
  {
    callables: ['setCaseDecision'],
    async run() {
      await addReports(buildTarget('post', await createTestPost(await createTestUser())), 1);
      await launchApp({ user: await createTestModerator(), path: '/moderation' });
      await pressButton('Dismiss');
      await findAlert(/dismissed/);
    },
  },
  {
    callables: ['verifyReceipt'],
    async run() {
      const user = await createSupporter();
      await launchApp({ user, path: '/shop' });
      await pressButton(/^Buy 500 points/);
      await findAlert('Purchase complete: 525 points');
      await expectBalances(user, { supportBalance: 525 });
    },
  },
  {
    callables: ['sendTip'],
    async run() {
      const user = await createSupporter(100);
      await launchApp({ user, path: `/user/${(await createTestUser()).id}` });
      await pressButtons('Send a tip', 'Send 50 points', 'Confirm and send');
      await screen.findByText('Thank you!');
      await expectBalances(user, { supportBalance: 50 });
    },
  },
  {
    callables: ['createPayoutAccountLink'],
    async run() {
      await launchApp({ user: await createSupporter(), path: '/payout-account' });
      await screen.findByTestId('web-page');
    },
  },
  {
    callables: ['refreshPayoutAccount', 'requestPayout'],
    async run() {
      await launchApp({ user: await createHero(1_500), path: '/earnings' });
      await pressButtons('Request cash-out', 'Confirm cash-out');
      await findAlert('¥1,350 sent');
    },
  },
  {
    callables: ['createEvent', 'editEvent', 'sendAnnouncement', 'cancelEvent'],
    async run() {
      const { id, host } = await createRunningEvent();
      await launchApp({ user: host, path: `/new-event?sourceId=${id}` });
      await pressButtons('Publish event', 'More', 'Edit event');
      await fillField('Title', 'Beach clean-up');
      await pressButtons('Save changes', 'Announce');
      await fillField('Announcement', 'Light rain is fine.');
      await pressButton('Send');
      await findAlert('Announcement sent');
      await pressButtons('More', 'Cancel event', 'Cancel and notify');
      await screen.findByText('This event is cancelled.');
      expect(await readDocuments(EVENTS)).toHaveLength(2);
    },
  },
  {
    callables: ['setParticipation'],
    async run() {
      const event = await createRunningEvent();
      await launchApp({ user: await createTestUser(), path: `/event/${event.id}` });
      await pressButton('Join');
      await screen.findByText('You are going');
      expect((await readEvent(event)).participantCount).toBe(1);
    },
  },
  {
    callables: ['checkIn'],
    async run() {
      const { id, code } = await createRunningEvent();
      await launchApp({ user: await createTestUser(), path: `/event/${id}?code=${code}` });
      await screen.findByText('Type the code');
      fireEvent.press(screen.getAllByRole('button', { name: 'Check in' }).at(-1));
      await findAlert(/^Checked in/);
    },
  },
  {
    callables: ['setAttendance', 'finishEvent'],
    async run() {
      const { id, host } = await createRunningEvent();
      await launchApp({ user: host, path: `/event/${id}` });
      await pressButton('Check-in');
      fireEvent.press(await screen.findByRole('checkbox', { name: 'Takeshi' }));
      await pressButtons(
        'One more without the app',
        'One more without the app',
        'Finish event',
        'Confirm the result',
      );
      await screen.findByLabelText('People, 2');
    },
  },
];

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function openOwnPost(route) {
  const user = await createTestUser();
  const post = await createTestPost(user);
  await launchApp({ user, path: `${route}/${post.id}` });
  return { user, post };
}

async function openOtherPost() {
  const post = await createTestPost(await createTestUser());
  await launchApp({ user: await createTestUser(), path: `/post/${post.id}` });
}
