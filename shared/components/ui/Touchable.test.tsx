import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

let startMs = 0;

function tapControl(name, { elapsedMs = 0, pageY = 500 }) {
  const nativeEvent = { pageX: 100, pageY, timestamp: startMs + elapsedMs };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

test.each([
  ['ignores a double tap that reaches another control', 'second', { elapsedMs: 150 }, 1],
  ['counts both taps of a double tap on one control', 'first', { elapsedMs: 150 }, 2],
  ['counts a later tap at the same position', 'second', { elapsedMs: 400 }, 2],
  ['counts an immediate tap at another position', 'second', { elapsedMs: 150, pageY: 544 }, 2],
])('Touchable %s', (_, name, secondTap, expectedCount) => {
  const onPress = jest.fn();
  startMs += 10_000;
  render(
    <>
      <Touchable aria-label="first" onPress={onPress} />
      <Touchable aria-label="second" onPress={onPress} />
    </>,
  );

  tapControl('first', {});
  tapControl(name, secondTap);

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

describe.each([
  ['ignores a double tap that reaches it', 150, 0],
  ['counts a later tap at the same position', 400, 1],
])('a native control %s', (_, elapsedMs, expectedCount) => {
  test.each([
    ['SwitchRow', 'valueChange'],
    ['TextField', 'focus'],
  ])('in a %s', (label, eventName) => {
    const onActivate = jest.fn();
    startMs += 10_000;
    render(
      <>
        <Touchable aria-label="first" onPress={jest.fn()} />
        <SwitchRow label="SwitchRow" icon="heart" tone="primary" isOn onChange={onActivate} />
        <TextField label="TextField" value="" onFocus={onActivate} />
      </>,
    );

    tapControl('first', {});
    const nativeEvent = { pageX: 100, pageY: 500, timestamp: startMs + elapsedMs };
    fireEvent(screen.getByLabelText(label), 'touchStart', { nativeEvent });
    fireEvent(screen.getByLabelText(label), eventName);

    expect(onActivate).toHaveBeenCalledTimes(expectedCount);
  });
});
