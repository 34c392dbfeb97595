import { screen } from '@testing-library/react-native';
import { LAST_YEAR, selectMonth, selectYear } from '../support/app/history';
import { launchApp } from '../support/app/launchApp';
import { createPostOn } from '../support/history';
import { createTestUser } from '../support/users';

test("History shows the empty state for April, and only May's posts for May", async () => {
  const user = await createTestUser();
  await createPostOn(user, `${LAST_YEAR}-03-31`, { text: 'Beach clean' });
  await createPostOn(user, `${LAST_YEAR}-05-01`, { text: 'Night round' });
  await createPostOn(user, `${LAST_YEAR}-05-31`, { text: 'Tree planting' });
  await launchApp({ user, path: '/history' });
  await selectYear(LAST_YEAR);

  await selectMonth('April');
  expect(await screen.findByText(`No activities in April ${LAST_YEAR}`)).toBeOnTheScreen();

  await selectMonth('May');
  expect(await screen.findByText('Night round')).toBeOnTheScreen();
  expect(screen.getByText('Tree planting')).toBeOnTheScreen();
  expect(screen.getAllByTestId('activity-row')).toHaveLength(2);
});
