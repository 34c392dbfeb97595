import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { IsFirstFrame } from './IsFirstFrame';
import { StartupList } from './StartupList';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const ITEMS = ['Row 1', 'Row 2', 'Row 3'];

function buildList({ isFirstFrame }) {
  return (
    <IsFirstFrame value={isFirstFrame}>
      <StartupList data={ITEMS} renderItem={({ item }) => <Text>{item}</Text>} />
    </IsFirstFrame>
  );
}

function getRowTexts() {
  return screen.getAllByText(/^Row/).map((text) => text.props.children);
}

test('the first frame has only the first two rows', () => {
  render(buildList({ isFirstFrame: true }));

  expect(getRowTexts()).toEqual(['Row 1', 'Row 2']);
});

test('the second frame has each row once', async () => {
  render(buildList({ isFirstFrame: true }));

  screen.rerender(buildList({ isFirstFrame: false }));

  await waitFor(() => expect(getRowTexts()).toEqual(ITEMS));
});
