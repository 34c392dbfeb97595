import { screen } from '@testing-library/react-native';
import { STATISTICS } from '@/domain/users/statistics';
import { composeLitterPickup, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

test("the points toast thanks for a 5-minute deed in its category's words", async () => {
  await launchApp({ user: await createTestUser() });
  await composeLitterPickup('Flag duty');
  await selectOption('Traffic safety');
  await selectOption('5 min');

  await pressButton('Post');

  expect(await screen.findByTestId('points-toast')).toHaveTextContent(
    /^\+10 pointsThank you for getting them across safely\./,
  );
});

test('badges earned together share one banner', async () => {
  const user = await createTestUser();
  await writeDocument(STATISTICS, user.id, { postCount: 1, minutes: 600 });

  await launchApp({ user });

  expect(await screen.findByLabelText(/^2 new badges, First step.+Helper$/)).toBeOnTheScreen();
});
