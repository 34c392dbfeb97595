import { fireEvent, screen } from '@testing-library/react-native';
import { findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { configureStripe, createHero, expectBalances } from '../support/money';

test('a cash-out of 1,500 points shows a requested payout of 1,350 yen and a balance of 0', async () => {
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
