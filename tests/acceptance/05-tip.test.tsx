import { screen } from '@testing-library/react-native';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createHero, createSupporter, expectBalances } from '../support/money';
import { expectHeroPoints } from '../support/points';
import { createTestPost } from '../support/posts';
import { readDocuments } from '../support/server';

test('a tip of 50 moves 50 points, notifies the hero and leaves their rank points', async () => {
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
