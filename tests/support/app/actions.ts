import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Finds a toast or an inline error. */
export function findAlert(name) {
  return screen.findByRole('alert', { name });
}

export function scrollList(testId, offsetY) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { width: 400, height: offsetY + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

export function pullToRefresh(testId) {
  act(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
}

/** Presses twice, as a double tap does while the screen has yet to change. */
export async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

/** Opens New Post and fills in 60 minutes of litter pickup. */
export async function composeLitterPickup(text) {
  await pressButton('New activity');
  await fillField('Description', text);
  await selectOption('Litter pickup');
  await selectOption('60 min');
}
