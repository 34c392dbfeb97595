import { screen } from '@testing-library/react-native';
import { USERS } from '@/domain/users/user';
import { fillField, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setLibrarySelection } from '../support/app/mediaDevice';
import { setAirplaneMode } from '../support/app/network';
import { readDocument } from '../support/server';
import { createTestUser } from '../support/users';

describe('the profile form', () => {
  test('saves an avatar in Profile Setup', async () => {
    const { firebase } = await launchApp();
    await pressButton('Continue anonymously');
    await fillField('Display name', 'Aoi');
    setLibrarySelection(['portrait.jpg']);
    await pressButton('Add a photo (optional)');
    await pressButton('Choose from library');
    await screen.findByText('Change photo');

    await pressButton('Get started');

    await screen.findByRole('button', { name: 'New activity' });
    const { avatarUrl } = await readDocument(USERS, firebase.auth.currentUser.uid);
    expect(avatarUrl).toMatch(/^media:/);
  });

  test('keeps the typed name after a failed save, and saves it on the next attempt', async () => {
    const user = await createTestUser();
    await launchApp({ user, path: '/edit-profile' });
    await fillField('Display name', 'あおい');
    await setAirplaneMode(true);
    await pressButton('Save');
    await findAlert(/You are offline/);

    await setAirplaneMode(false);
    await pressButton('Save');

    await screen.findByRole('button', { name: 'New activity' });
    expect((await user.readProfile()).displayName).toBe('あおい');
  });
});
