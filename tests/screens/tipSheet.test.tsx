import { screen } from '@testing-library/react-native';
import { fillField, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { createHero, createSupporter, expectBalances } from '../support/money';
import { createTestPost } from '../support/posts';

let supporter;
let hero;

beforeEach(async () => {
  [supporter, hero] = await Promise.all([createSupporter(100), createHero(1_500)]);
});

describe('the Tip Sheet', () => {
  beforeEach(async () => {
    await createTestPost(hero);
    await launchApp({ user: supporter });
    await pressButton('Tip');
  });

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
