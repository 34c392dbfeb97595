import { screen } from '@testing-library/react-native';
import { FAKE_BILLING } from '@/dev/billing/fakeBilling';
import { verifyReceiptContract } from '@/domain/money/purchase';
import { callFunction } from '@/shared/firebase/callFunction';
import { pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { createSupporter, expectBalances } from '../support/money';

test('the 500-point pack gives a balance of 525, and its replayed receipt adds nothing', async () => {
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
