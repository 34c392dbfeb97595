import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_BILLING } from '@/dev/billing/fakeBilling';
import { FAKE_BILLING_MODE_KEY } from '@/dev/billing/fakeBillingMode';
import { tipUser } from '@/dev/billing/moneyActions';
import { getAccountToken } from '@/functions/src/purchases/identifiers';
import { fillField, findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { createTestBrowser } from '../support/app/testBrowser';
import { configureStripe, createHero, createSupporter, expectBalances } from '../support/money';
import { createTestPost } from '../support/posts';
import { server } from '../support/server';

const originalFetch = globalThis.fetch;
let lostReplyFunctionName = null;
let supporter;
let hero;

beforeEach(async () => {
  [supporter, hero] = await Promise.all([createSupporter(100), createHero(1_500)]);
});

globalThis.fetch = async (url, request) => {
  const response = await originalFetch(url, request);
  if (!String(url).endsWith(`/${lostReplyFunctionName}`)) return response;
  lostReplyFunctionName = null;
  throw new TypeError('Network request failed');
};

/** The next call of the function runs on the server, and its reply never reaches the app. */
function dropNextReply(functionName) {
  lostReplyFunctionName = functionName;
}

describe('the Tip Sheet', () => {
  beforeEach(async () => {
    await createTestPost(hero);
    await launchApp({ user: supporter });
    await pressButton('Tip');
  });

  async function confirmTip(amount) {
    await pressButton(`Send ${amount} points`);
    await pressButton('Confirm and send');
  }

  async function sendTipWithLostReply() {
    dropNextReply('sendTip');
    await confirmTip(50);
    await findAlert(/could not reach/);
  }

  test('returns from Point Shop with its recipient and amount, and sends nothing', async () => {
    await fillField('Other amount (1–10,000)', '３００');
    await screen.findByText('You need 200 more points.');

    await pressButton('Go to Point Shop');
    await pressButton(/^Buy 500 points/);
    await findAlert('Purchase complete: 525 points');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Send 300 points', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Support Takeshi')).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 625 });
  });

  test('debits once for a tip that is repeated after a lost reply and a restart', async () => {
    await sendTipWithLostReply();

    await launchApp();
    await pressButton('Tip');
    await confirmTip(50);

    expect(await screen.findByText(/earlier attempt had gone through/)).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 50 });
  });

  test('reports the earlier tip when the amount changes after a lost reply', async () => {
    await sendTipWithLostReply();

    await pressButton('Change amount');
    await selectOption('10 points');
    await confirmTip(10);

    expect(await findAlert(/earlier tip of 50 went through/)).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 50 });
  });

  test('sends a second, identical tip after the first is confirmed', async () => {
    await confirmTip(50);
    await pressButton('Done');

    await pressButton('Tip');
    await confirmTip(50);

    await screen.findByText('Thank you!');
    await expectBalances(supporter, { supportBalance: 0 });
  });

  test('explains a negative balance in place of the Send button', async () => {
    await launchApp({ user: await createSupporter(-500), path: `/user/${hero.id}` });

    await pressButton('Send a tip');

    expect(await screen.findByText(/refund/i)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send 50 points' })).not.toBeOnTheScreen();
  });

  test('refuses a tip offline', async () => {
    await screen.findByRole('button', { name: 'Send 50 points', disabled: false });

    await setAirplaneMode(true);

    expect(await screen.findByText('Reconnect to send a tip.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send 50 points' })).toBeDisabled();
  });
});

describe('Point Shop', () => {
  function launchShop(services) {
    return launchApp({ user: supporter, path: '/shop', services });
  }

  test('credits a purchase that a killed app left unverified, once over two launches', async () => {
    await FAKE_BILLING.buy('points_500', getAccountToken(supporter.id));

    await launchApp({ user: supporter });
    await findAlert('Purchase complete: 525 points');
    await launchApp();
    fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
    await pressButton('Point Shop');

    expect(await screen.findByLabelText('Support points, 625')).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 625 });
    expect(await FAKE_BILLING.listUnfinishedPurchases()).toEqual([]);
  });

  test('does not finish a purchase that the server has not confirmed', async () => {
    const purchase = { store: 'googlePlay', storeTxId: 'tx', receipt: 'unverifiable' };
    const billing = {
      ...FAKE_BILLING,
      listUnfinishedPurchases: async () => [purchase],
      finish: jest.fn(),
    };

    await launchShop({ billing });

    expect(await screen.findByText(/^A purchase is not confirmed yet/)).toBeOnTheScreen();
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

  test('refuses a purchase offline, before the store charges', async () => {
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

describe('Earnings', () => {
  test('enables a payout account through the hosted onboarding', async () => {
    await launchApp({ user: supporter, path: '/earnings' });
    await pressButton('Connect payout account');
    const webPage = await screen.findByTestId('web-page');

    await fetch(webPage.props.url, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: 'status=active',
    });
    fireEvent(webPage, 'return');

    expect(
      await screen.findByRole('button', { name: 'Payout account, Enabled' }),
    ).toBeOnTheScreen();
  });

  test('opens onboarding in the browser with a new link', async () => {
    const browser = createTestBrowser();
    await launchApp({ user: supporter, path: '/payout-account', services: { browser } });
    const { url } = (await screen.findByTestId('web-page')).props;

    await pressButton('Open in browser');

    await waitFor(() =>
      expect(browser.openUrl).toHaveBeenCalledWith(expect.stringContaining('/onboarding/')),
    );
    expect(browser.openUrl).not.toHaveBeenCalledWith(url);
  });

  describe('with the cash-out confirmation open,', () => {
    beforeEach(async () => {
      await launchApp({ user: hero, path: '/earnings' });
      await pressButton('Request cash-out');
    });

    test('keeps and lists a tip that arrives meanwhile', async () => {
      await tipUser(server, supporter.id, { toId: hero.id, amount: 50 });
      await screen.findByText('1,550', { includeHiddenElements: true });

      await pressButton('Confirm cash-out');

      expect(await screen.findByLabelText('Received balance, 50 points')).toBeOnTheScreen();
      expect(await screen.findByTestId('wallet-record')).toHaveTextContent(/Haruka.*\+50/);
    });

    test('shows that a cash-out was sent', async () => {
      await pressButton('Confirm cash-out');

      expect(await screen.findByText('¥1,350 sent')).toBeOnTheScreen();
    });

    test('shows that a failed cash-out returned its points', async () => {
      await configureStripe(hero, { status: 'restricted' });

      await pressButton('Confirm cash-out');

      expect(await screen.findByText('Cash-out of ¥1,350 failed')).toBeOnTheScreen();
      expect(await screen.findByLabelText('Ready to cash out, 1,500 points')).toBeOnTheScreen();
    });

    test('refuses the cash-out offline', async () => {
      await setAirplaneMode(true);

      await pressButton('Confirm cash-out');

      expect(await findAlert(/You are offline/)).toBeOnTheScreen();
      await expectBalances(hero, { receivedBalance: 1_500 });
    });
  });
});
