import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SETTINGS } from '@/domain/users/settings';
import { DARK_COLORS } from '@/shared/theme/tokens';
import { doubleTapButton, pressButton, selectOption } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { readDocument } from '../support/server';
import { createTestUser } from '../support/users';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function openSettings() {
  const services = await launchApp({ user, path: '/settings' });
  await screen.findByRole('switch', { name: 'Likes' });
  return services;
}

test('a notification toggle is saved for the server', async () => {
  await openSettings();

  fireEvent(screen.getByRole('switch', { name: 'Likes' }), 'valueChange', false);

  await screen.findByRole('switch', { name: 'Likes', checked: false });
  await waitFor(async () =>
    expect(await readDocument(SETTINGS, user.id)).toMatchObject({
      pushLikes: false,
      pushTips: true,
    }),
  );
});

describe('a chosen language', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('Language, System');
    await selectOption('日本語');
  });

  test('applies to the app', async () => {
    expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('is saved for the server’s messages', async () => {
    await waitFor(async () =>
      expect(await readDocument(SETTINGS, user.id)).toMatchObject({ language: 'ja' }),
    );
  });
});

test('a chosen appearance survives a restart', async () => {
  await openSettings();
  await pressButton('Appearance, System');
  await selectOption('Dark');

  const { setNativeColorScheme } = await openSettings();

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.text,
  });
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('the Community Guidelines in About', () => {
  beforeEach(async () => {
    await launchApp({
      user,
      path: '/settings',
      services: { operator: { name: 'Zenko KK', email: 'help@example.org' } },
    });
    await pressButton('About Ichizen');
    await pressButton('Community Guidelines');
  });

  test('contain the child safety standards', async () => {
    expect(
      await screen.findByRole('heading', { name: 'Child safety standards' }),
    ).toBeOnTheScreen();
  });

  test('link to the operator’s contact', async () => {
    await screen.findByText('Child safety standards');

    expect(screen.getByRole('link', { name: 'Contact us, help@example.org' })).toBeOnTheScreen();
  });
});

test('a double tap in About opens a document once', async () => {
  await launchApp({ user, path: '/about' });

  await doubleTapButton('Community Guidelines');

  await screen.findByText('Child safety standards');
  expect(
    screen.getAllByText('Child safety standards', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('Welcome opens the privacy policy without an account', async () => {
  await launchApp();

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy Policy' }));

  expect(await screen.findByRole('heading', { name: 'What stays private' })).toBeOnTheScreen();
});
