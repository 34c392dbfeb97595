import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- native libraries throw on import in a browser, so only one entry may load. */
if (Platform.OS === 'web') {
  require('./preview');
} else {
  require('./phone');
}
