import { render } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SheetBody } from './SheetBody';

test('SheetBody scrolls to the label of the focused input once the keyboard is open', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(16, 400),
  });
  render(
    <SafeAreaInsetsContext value={{ bottom: 0 }}>
      <SheetBody />
    </SafeAreaInsetsContext>,
  );
  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;

  handleKeyboardShow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 364 });
});
