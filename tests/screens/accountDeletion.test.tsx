import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildNewPayout, PAYOUTS } from '@/domain/money/payout';
import { WALLETS } from '@/domain/money/wallet';
import { STATISTICS } from '@/domain/users/statistics';
import { findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { readDocuments, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

async function confirmDeletion(user) {
  await launchApp({ user, path: '/settings' });
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

test('Delete account shows the balances that will be forfeited', async () => {
  const user = await createTestUser();
  await writeDocument(WALLETS, user.id, {
    userId: user.id,
    supportBalance: 525,
    receivedBalance: 1_500,
  });

  await launchApp({ user, path: '/delete-account' });

  expect(await screen.findByText('525')).toBeOnTheScreen();
  expect(screen.getByText('1,500')).toBeOnTheScreen();
});

test('Delete account returns to Welcome', async () => {
  await confirmDeletion(await createTestUser());

  expect(await screen.findByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});

test("Delete account removes the account's data from device and server", async () => {
  const user = await createTestUser();

  await confirmDeletion(user);

  await screen.findByText('Continue anonymously');
  await waitFor(async () => expect(await readDocuments(STATISTICS)).toEqual([]));
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(user.id));
});

test('Delete account explains that a cash-out must finish first', async () => {
  const user = await createTestUser();
  const payout = buildNewPayout({
    id: 'payout',
    userId: user.id,
    points: 1_000,
    createdAt: new Date(),
  });
  await writeDocument(PAYOUTS, payout.id, {
    ...payout,
    status: 'processing',
    nextAttemptAt: new Date('2100-01-01'),
  });

  await confirmDeletion(user);

  expect(await findAlert(/cash-out is in progress/)).toBeOnTheScreen();
});
