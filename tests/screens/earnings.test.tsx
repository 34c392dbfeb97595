import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tipUser } from '@/dev/billing/moneyActions';
import { findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { createTestBrowser } from '../support/app/testBrowser';
import { configureStripe, createHero, createSupporter, expectBalances } from '../support/money';
import { server } from '../support/server';

let supporter;
let hero;

beforeEach(async () => {
  [supporter, hero] = await Promise.all([createSupporter(100), createHero(1_500)]);
});

async function waitForResponse({ mock }, callableName) {
  const findCallIndex = () => mock.calls.findIndex(([url]) => String(url).endsWith(callableName));
  await waitFor(() => expect(findCallIndex()).not.toBe(-1));
  await mock.results[findCallIndex()].value;
}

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

  test.each([
    ['restricted', 'Restricted'],
    ['rejected', 'Declined'],
  ])('shows an account that Stripe has %s as %s, without its webhook', async (status, expected) => {
    await configureStripe(hero, { status });

    await launchApp({ user: hero, path: '/earnings' });

    expect(await screen.findByLabelText(`Payout account, ${expected}`)).toBeOnTheScreen();
  });

  test('shows that a failed cash-out returned its points', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await launchApp({ user: hero, path: '/earnings' });
    await pressButton('Request cash-out');
    // The screen rechecks the account on opening, which must precede the restriction.
    await waitForResponse(fetchSpy, 'refreshPayoutAccount');
    fetchSpy.mockRestore();
    await configureStripe(hero, { status: 'restricted' });

    await pressButton('Confirm cash-out');

    expect(await findAlert('Cash-out of ¥1,350 failed')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Ready to cash out, 1,500 points')).toBeOnTheScreen();
  });

  describe('with the cash-out confirmation open,', () => {
    beforeEach(async () => {
      await launchApp({ user: hero, path: '/earnings' });
      await pressButton('Request cash-out');
    });

    test('keeps a tip that arrives meanwhile', async () => {
      await tipUser(server, supporter.id, { toId: hero.id, amount: 50 });
      await screen.findByText('1,550', { includeHiddenElements: true });

      await pressButton('Confirm cash-out');

      expect(await screen.findByLabelText('Received balance, 50 points')).toBeOnTheScreen();
    });

    test('lists a tip that arrives meanwhile', async () => {
      await tipUser(server, supporter.id, { toId: hero.id, amount: 50 });

      await pressButton('Confirm cash-out');

      expect(await screen.findByTestId('wallet-record')).toHaveTextContent(/Haruka.*\+50/);
    });

    test('shows that a cash-out was sent', async () => {
      await pressButton('Confirm cash-out');

      expect(await findAlert('¥1,350 sent')).toBeOnTheScreen();
    });

    test('rejects the cash-out offline', async () => {
      await setAirplaneMode(true);

      await pressButton('Confirm cash-out');

      expect(await findAlert(/You are offline/)).toBeOnTheScreen();
      await expectBalances(hero, { receivedBalance: 1_500 });
    });
  });
});
