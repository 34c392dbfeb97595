import { screen } from '@testing-library/react-native';
import { fillField, findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { createHero, createSupporter, expectBalances } from '../support/money';
import { createTestPost } from '../support/posts';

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

/** The next call of the function runs on the server, and its response never reaches the app. */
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

  describe('after a purchase of the missing points', () => {
    beforeEach(async () => {
      await fillField('Other amount (1–10,000)', '３００');
      await screen.findByText('You need 200 more points.');
      await pressButton('Go to Point Shop');
      await pressButton(/^Buy 500 points/);
      await findAlert('Purchase complete: 525 points');
      await pressButton('Back');
    });

    test('keeps its recipient and amount', async () => {
      expect(
        await screen.findByRole('button', { name: 'Send 300 points', disabled: false }),
      ).toBeOnTheScreen();
      expect(screen.getByText('Support Takeshi')).toBeOnTheScreen();
    });

    test('sends nothing', async () => {
      await screen.findByRole('button', { name: 'Send 300 points', disabled: false });

      await expectBalances(supporter, { supportBalance: 625 });
    });
  });

  test('debits once for a tip that is repeated after a lost response and a restart', async () => {
    await sendTipWithLostReply();

    await launchApp();
    await pressButton('Tip');
    await confirmTip(50);

    expect(await screen.findByText(/earlier attempt had gone through/)).toBeOnTheScreen();
    await expectBalances(supporter, { supportBalance: 50 });
  });

  test('reports the earlier tip when the amount changes after a lost response', async () => {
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

  test('rejects a tip offline', async () => {
    await screen.findByRole('button', { name: 'Send 50 points', disabled: false });

    await setAirplaneMode(true);

    expect(await screen.findByText('Reconnect to send a tip.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send 50 points' })).toBeDisabled();
  });
});
