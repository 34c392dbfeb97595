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

test('useThreadScroll reveals the end of a row that has grown only if it is the anchor', () => {
  const { result } = renderHook(() => useThreadScroll(ROWS, 'second'));
  const scrollToIndex = jest.fn();
  result.current.listRef.current = { scrollToIndex };

  result.current.revealRowEnd('first');
  result.current.revealRowEnd('second');

  expect(scrollToIndex.mock.calls).toMatchObject([[{ index: 1, viewPosition: 1 }]]);
});
