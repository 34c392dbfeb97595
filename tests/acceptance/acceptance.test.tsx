import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { FAKE_BILLING } from '@/dev/billing/fakeBilling';
import { verifyReceiptContract } from '@/domain/money/purchase';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { callFunction } from '@/shared/firebase/callFunction';
import { MEDAL_COLORS } from '@/shared/theme/medalColors';
import {
  composeLitterPickup,
  fillField,
  findAlert,
  pressButton,
  selectOption,
} from '../support/app/actions';
import { LAST_YEAR, selectMonth, selectYear } from '../support/app/history';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { getCardsInOrder } from '../support/app/timeline';
import { createPostOn } from '../support/history';
import { addReports, buildTarget, createTestModerator } from '../support/moderation';
import { configureStripe, createHero, createSupporter, expectBalances } from '../support/money';
import { expectHeroPoints } from '../support/points';
import { createTestPost, createTestPosts, likePost } from '../support/posts';
import { createRankedUser } from '../support/ranking';
import { readDocuments } from '../support/server';
import { createTestUser, createTestUsers, grantPoints } from '../support/users';

// The checks share one file, because Jest loads the whole app again for each file and platform.

test('1. an anonymous new user posts 60 minutes, and sees it first with +16 points and rank C', async () => {
  await createTestPost(await createTestUser(), { text: 'An earlier activity' });
  await launchApp();

  await pressButton('Continue anonymously');
  await fillField('Display name', 'Aoi');
  await pressButton('Get started');
  await composeLitterPickup('Cleared the beach path');
  await pressButton('Post');

  expect(await findAlert('+16 points')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Rank C, 16 points')).toBeOnTheScreen();
  await waitFor(() => expect(getCardsInOrder()[0]).toHaveTextContent(/Cleared the beach path/));
});

test('2. the sixth post of a day is saved, and the app states that it earned 0 points', async () => {
  const user = await createTestUser();
  await createTestPosts(user, { postCount: 5 });
  await launchApp({ user });

  await composeLitterPickup('The sixth activity');
  await pressButton('Post');

  expect(await findAlert(/earned 0 points/)).toBeOnTheScreen();
  expect(await screen.findByText('The sixth activity')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank C, 80 points')).toBeOnTheScreen();
});

test('3. five likes take a user from 995 points to rank B, with a notification', async () => {
  const user = await createTestUser();
  const post = await createTestPost(user);
  await grantPoints(user, 995 - post.pointsAwarded);
  await launchApp({ user });
  await screen.findByLabelText('Rank C, 995 points');

  for (const liker of await createTestUsers(5)) await likePost(liker, post);

  await pressButton('Keep going');
  expect(await screen.findByLabelText('Rank B, 1,000 points')).toBeOnTheScreen();
  await pressButton('Notifications, 2 unread');
  expect(await screen.findByText(/^You reached rank B/)).toBeOnTheScreen();
  expect(screen.getByText('Test member and 4 others liked your activity')).toBeOnTheScreen();
});

test('4. the 500-point pack gives a balance of 525, and its replayed receipt adds nothing', async () => {
  const user = await createSupporter();
  const billing = { ...FAKE_BILLING, buy: jest.fn(FAKE_BILLING.buy) };
  const { firebase } = await launchApp({ user, path: '/shop', services: { billing } });
  await screen.findByLabelText('Support points, 0');

  await pressButton(/^Buy 500 points for ¥800/);

  expect(await screen.findByLabelText('Support points, 525')).toBeOnTheScreen();

  const { store, receipt } = await billing.buy.mock.results[0].value;
  await callFunction(firebase, verifyReceiptContract, { store, receipt });

  await expectBalances(user, { supportBalance: 525 });
});

test('5. a tip of 50 moves 50 points, notifies the hero and leaves their rank points', async () => {
  const [sender, hero] = await Promise.all([createSupporter(100), createHero()]);
  const post = await createTestPost(hero);
  await launchApp({ user: sender });

  await pressButton('Tip');
  await selectOption('50 points');
  await pressButton('Send 50 points');
  await pressButton('Confirm and send');

  expect(await screen.findByText('You sent 50 points to Takeshi.')).toBeOnTheScreen();
  await expectBalances(sender, { supportBalance: 50 });
  await expectBalances(hero, { receivedBalance: 50 });
  await expectHeroPoints(hero, post.pointsAwarded);
  expect(await readDocuments(NOTIFICATIONS)).toMatchObject([
    { type: 'tip', userId: hero.id, postId: post.id, amount: 50 },
  ]);
});

test('6. the Tip Sheet asks an anonymous member to verify an e-mail address first', async () => {
  await createTestPost(await createTestUser());
  await launchApp({ user: await createTestUser() });

  await pressButton('Tip');

  expect(await screen.findByText('Verify your e-mail address first')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '50 points' })).not.toBeOnTheScreen();
});

test('7. a cash-out of 1,500 points shows a requested payout of 1,350 yen and a balance of 0', async () => {
  const hero = await createHero(1_500);
  // Without the outage, the payout would be paid before the test could read its status.
  await configureStripe(hero, { transferFault: 'outage' });
  await launchApp({ user: hero, path: '/earnings' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Cash-outs' }));

  await pressButton('Request cash-out');
  await pressButton('Confirm cash-out');

  await findAlert('Cash-out of ¥1,350 requested');
  await screen.findByText('Requested');
  expect(screen.getByTestId('wallet-record')).toHaveTextContent(/¥1,350/);
  expect(await screen.findByLabelText('Received balance, 0 points')).toBeOnTheScreen();
  await expectBalances(hero, { receivedBalance: 0 });
});

test("8. after A blocks B, B sees neither A's posts nor a way to tip or comment", async () => {
  const userA = await createTestUser({ displayName: 'Aoi' });
  const userB = await createTestUser({ displayName: 'Ben', email: 'ben@example.com' });
  await createTestPost(userA, { text: 'Post by A' });
  await createTestPost(userB, { text: 'Post by B' });
  await launchApp({ user: userA, path: `/user/${userB.id}` });
  await pressButton('More options');
  await pressButton('Block this user');
  await pressButton('Block');
  await screen.findByText('You have blocked Ben');

  await launchApp({ user: userB });

  expect(await screen.findByText('Post by B')).toBeOnTheScreen();
  expect(screen.queryByText('Post by A')).not.toBeOnTheScreen();

  act(() => router.navigate(`/user/${userA.id}`));

  expect(await screen.findByText('This profile is not available')).toBeOnTheScreen();
  expect(screen.queryByText('Post by A')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /tip|comment/i })).not.toBeOnTheScreen();
});

test('9. a third report moves a post from Timeline to the Moderation queue', async () => {
  const post = await createTestPost(await createTestUser());
  await addReports(buildTarget('post', post), 2);
  await launchApp({ user: await createTestUser() });

  await pressButton('Comment, 0 comments');
  await pressButton('More options');
  await pressButton('Report this post');
  await selectOption('Fake');
  await pressButton('Send report');
  await findAlert('Thank you. A moderator will review it.');
  await pressButton('See other activities');

  expect(await screen.findByText('No activities yet — post the first one')).toBeOnTheScreen();

  await launchApp({ user: await createTestModerator(), path: '/settings' });
  await pressButton('Moderation, 1');

  const card = within(await screen.findByTestId('case-card'));
  expect(card.getByText(post.text)).toBeOnTheScreen();
  expect(card.getByText('Fake × 3')).toBeOnTheScreen();
  expect(card.getByText('Auto-hidden')).toBeOnTheScreen();
});

test("10. History shows the empty state for April, and only May's posts for May", async () => {
  const user = await createTestUser();
  await createPostOn(user, `${LAST_YEAR}-03-31`, { text: 'Beach clean' });
  await createPostOn(user, `${LAST_YEAR}-05-01`, { text: 'Night round' });
  await createPostOn(user, `${LAST_YEAR}-05-31`, { text: 'Tree planting' });
  await launchApp({ user, path: '/history' });
  await selectYear(LAST_YEAR);

  await selectMonth('April');
  expect(await screen.findByText(`No activities in April ${LAST_YEAR}`)).toBeOnTheScreen();

  await selectMonth('May');
  expect(await screen.findByText('Night round')).toBeOnTheScreen();
  expect(screen.getByText('Tree planting')).toBeOnTheScreen();
  expect(screen.getAllByTestId('activity-row')).toHaveLength(2);
});

test('11. a post made in airplane mode waits, and publishes when the connection is back', async () => {
  await launchApp({ user: await createTestUser() });
  await screen.findByText('No activities yet — post the first one');
  await setAirplaneMode(true);

  await composeLitterPickup('Cleared the riverbank');
  await pressButton('Post');

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  expect(await readDocuments(POSTS)).toEqual([]);

  await setAirplaneMode(false);

  expect(await findAlert('+16 points')).toBeOnTheScreen();
  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Cleared the riverbank/);
  expect(screen.queryByTestId('queued-post-card')).not.toBeOnTheScreen();
});

test('12. the top three of four ranked users appear on gold, silver and bronze cards in that order', async () => {
  const user = await createRankedUser({ displayName: 'Aoi', points: 10 });
  await createRankedUser({ displayName: 'Mei', points: 30 });
  await createRankedUser({ displayName: 'Takeshi', points: 40 });
  await createRankedUser({ displayName: 'Kenji', points: 20 });
  await launchApp({ user });

  fireEvent.press(await screen.findByRole('tab', { name: 'Ranking' }));

  const entries = await screen.findAllByRole('link', { name: /\d+ points$/ });
  expect(entries.map((entry) => entry.props.accessibilityLabel)).toEqual([
    'Gold, 1st, Takeshi, Rank C, 40 points',
    'Silver, 2nd, Mei, Rank C, 30 points',
    'Bronze, 3rd, Kenji, Rank C, 20 points',
    '4th, Aoi, Rank C, 10 points',
  ]);
  const { gold, silver, bronze } = MEDAL_COLORS;
  expect(
    entries.map((entry) => within(entry).UNSAFE_queryByType(LinearGradient)?.props.colors),
  ).toEqual([gold.gradient, silver.gradient, bronze.gradient, undefined]);
});
