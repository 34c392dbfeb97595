import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';

// The preset's Modal never sends onDismiss, so each test decides when iOS has finished.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

function buildOverlay(props) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <Overlay placement="bottom" {...props} />
    </SafeAreaInsetsContext>
  );
}

async function showAndHideOverlay(onHidden) {
  render(buildOverlay({ isVisible: true, onHidden }));
  screen.rerender(buildOverlay({ isVisible: false, onHidden }));
  await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false));
}

afterEach(() => jest.restoreAllMocks());

test('Overlay calls onHidden only after the native dismissal on iOS', async () => {
  const onHidden = jest.fn();
  await showAndHideOverlay(onHidden);
  expect(onHidden).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('Overlay calls onHidden after its animation on Android, which sends no onDismiss', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onHidden = jest.fn();

  await showAndHideOverlay(onHidden);

  expect(onHidden).toHaveBeenCalledTimes(1);
});
