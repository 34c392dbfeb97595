import { View } from 'react-native';

/** Its web page renders nothing, and exposes `url` and the `return` and `error` events to a test. */
export function createTestBrowser() {
  return {
    WebPage: (props) => <View testID="web-page" {...props} />,
    openUrl: jest.fn(async () => {}),
  };
}
