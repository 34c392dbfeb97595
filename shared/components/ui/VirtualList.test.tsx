import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function buildList(data) {
  return <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('VirtualList ignores a late layout event of a removed row', async () => {
  render(buildList(['first', 'second']));
  const onLayout = findLayoutHandler(await screen.findByText('second'));

  screen.rerender(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })).not.toThrow();
});
