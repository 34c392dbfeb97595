import { screen } from '@testing-library/react-native';
import { USERS } from '@/domain/users/user';
import { fillField, findAlert, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

async function openProfileSetup() {
  await launchApp();
  await pressButton('Continue anonymously');
  await screen.findByLabelText('Display name');
}

test('Profile Setup saves the name and the prefecture', async () => {
  await openProfileSetup();

  await fillField('Display name', ' 林さん ');
  await pressButton('Home prefecture, Not set');
  await selectOption('Toyama');
  await pressButton('Get started');

  await screen.findByLabelText('Rank C, 0 points');
  expect(await readDocuments(USERS)).toMatchObject([{ displayName: '林さん', prefecture: '16' }]);
});

test('Profile Setup suggests a longer form of a one-character name', async () => {
  await openProfileSetup();

  await fillField('Display name', '林');
  await pressButton('Get started');

  expect(await findAlert(/林さん/)).toBeOnTheScreen();
});

test('an interrupted Profile Setup resumes after a restart', async () => {
  await openProfileSetup();

  await launchApp();

  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

test('Profile Setup leads back to Welcome', async () => {
  await openProfileSetup();

  await pressButton('Use another account');

  expect(await screen.findByRole('button', { name: 'Sign in with e-mail' })).toBeOnTheScreen();
});

test('an account survives a restart without a connection', async () => {
  await launchApp({ user: await createTestUser() });
  await screen.findByLabelText('Rank C, 0 points');

  await setAirplaneMode(true);
  await launchApp();

  expect(await screen.findByLabelText('Rank C, 0 points')).toBeOnTheScreen();
});

test('Welcome explains that signing in needs a connection', async () => {
  await setAirplaneMode(true);
  await launchApp();

  await pressButton('Continue anonymously');

  expect(await findAlert(/You are offline/)).toBeOnTheScreen();
});

test('an unknown link leads back to Timeline', async () => {
  await launchApp({ user: await createTestUser(), path: '/missing-page' });

  await pressButton('Back to Ichizen');

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeSelected();
});
