import { renderHook } from '@testing-library/react-native';
import { useThreadScroll } from './useThreadScroll';

const ROWS = [{ id: 'first' }, { id: 'second' }];

test('useThreadScroll scrolls to a row that is linked while the thread is open', () => {
  const { result, rerender } = renderHook((linkedRowId) => useThreadScroll(ROWS, linkedRowId), {
    initialProps: 'first',
  });
  const scrollToIndex = jest.fn();
  result.current.listRef.current = { scrollToIndex };

  rerender('second');

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 1 }));
});
