import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AccountContext } from '@/shared/account/account';
import { Overlay } from '@/shared/components/ui/Overlay';
import { getAwardStore } from '../points/showPointsToast';
import { useInterruption } from './useInterruption';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const ACCOUNT = {};

function Providers({ children }) {
  return (
    <AccountContext value={ACCOUNT}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>{children}</SafeAreaInsetsContext>
    </AccountContext>
  );
}

function ScreenWithSheet({ isSheetVisible, onStart }) {
  useInterruption('recap', true, onStart);
  return <Overlay placement="bottom" isVisible={isSheetVisible} />;
}

afterEach(() => jest.useRealTimers());

test('useInterruption starts only after an open sheet has closed', () => {
  jest.useFakeTimers();
  const onStart = jest.fn();
  render(<ScreenWithSheet isSheetVisible onStart={onStart} />, { wrapper: Providers });
  act(() => jest.advanceTimersByTime(10_000));
  expect(onStart).not.toHaveBeenCalled();

  screen.rerender(<ScreenWithSheet isSheetVisible={false} onStart={onStart} />);
  act(() => jest.advanceTimersByTime(10_000));

  expect(onStart).toHaveBeenCalledTimes(1);
});

test('useInterruption starts only after a slow publication has ended', () => {
  jest.useFakeTimers();
  const onStart = jest.fn();
  getAwardStore(ACCOUNT).setState({ isPublishing: true });
  render(<ScreenWithSheet isSheetVisible={false} onStart={onStart} />, { wrapper: Providers });
  act(() => jest.advanceTimersByTime(10_000));
  expect(onStart).not.toHaveBeenCalled();

  act(() => getAwardStore(ACCOUNT).setState({ isPublishing: false }));
  act(() => jest.advanceTimersByTime(10_000));

  expect(onStart).toHaveBeenCalledTimes(1);
});
