import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_BILLING } from '@/dev/billing/fakeBilling';
import { FAKE_BILLING_MODE_KEY } from '@/dev/billing/fakeBillingMode';
import { getAccountToken } from '@/functions/src/purchases/identifiers';
import { doubleTapButton, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { createSupporter, expectBalances } from '../support/money';

let supporter;

beforeEach(async () => {
  supporter = await createSupporter(100);
});

describe('Point Shop', () => {
  function launchShop(services) {
    return launchApp({ user: supporter, path: '/shop', services });
  }

  describe('with a purchase that a killed app left unverified,', () => {
    beforeEach(async () => {
      await FAKE_BILLING.buy('points_500', getAccountToken(supporter.id));
      await launchApp({ user: supporter });
      await findAlert('Purchase complete: 525 points');
    });

    test('credits it once over two launches', async () => {
      await launchApp();
      fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
      await pressButton('Point Shop');

      expect(await screen.findByLabelText('Support points, 625')).toBeOnTheScreen();
      await expectBalances(supporter, { supportBalance: 625 });
    });

    test('finishes it in the store', async () => {
      await waitFor(async () => expect(await FAKE_BILLING.listUnfinishedPurchases()).toEqual([]));
    });
  });

  test('neither finishes nor offers again a purchase that the server has not confirmed', async () => {
    const purchase = {
      store: 'googlePlay',
      storeTxId: 'tx',
      productId: 'points_100',
      receipt: 'unverifiable',
    };
    const billing = {
      ...FAKE_BILLING,
      listUnfinishedPurchases: async () => [purchase],
      finish: jest.fn(),
    };

    await launchShop({ billing });

    expect(await screen.findByText(/^A purchase is not confirmed yet/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Buy 100 points/ })).toBeDisabled();
    expect(billing.finish).not.toHaveBeenCalled();
  });

  test.each([
    ['pending', 'Awaiting payment'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', /^The store could not complete the purchase/],
  ])('reports a %s purchase, and credits nothing', async (mode, expected) => {
    await AsyncStorage.setItem(FAKE_BILLING_MODE_KEY, mode);
    await launchShop();

    await pressButton(/^Buy 100 points/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 100 });
  });

  test('buys once for a double tap', async () => {
    const billing = { ...FAKE_BILLING, buy: jest.fn(FAKE_BILLING.buy) };
    await launchShop({ billing });

    await doubleTapButton(/^Buy 100 points/);

    await findAlert('Purchase complete: 100 points');
    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  test('rejects a purchase offline, before the store charges', async () => {
    await launchShop();
    await screen.findByLabelText('Support points, 100');
    await setAirplaneMode(true);

    await pressButton(/^Buy 100 points/);

    await findAlert(/You are offline/);
    expect(await FAKE_BILLING.listUnfinishedPurchases()).toEqual([]);
  });

  test('says that purchases are unavailable in a build without billing', async () => {
    await launchShop({ billing: null });

    expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  });
});

test('Delete account is rejected while a payment is pending', async () => {
  await AsyncStorage.setItem(FAKE_BILLING_MODE_KEY, 'pending');
  await FAKE_BILLING.buy('points_500', getAccountToken(supporter.id));
  await launchApp({ user: supporter, path: '/delete-account' });
  await screen.findByText(/waiting for your payment/);

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  expect(await findAlert(/waiting for your payment/)).toBeOnTheScreen();
});
