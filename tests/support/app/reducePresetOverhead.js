const ReactNative = require('react-native');

// The preset's mock records each call, and React makes several per rendered component.
global.performance.now = Date.now;

// Each export is a getter that calls require(), which is slow in Jest.
for (const name of Object.keys(ReactNative)) {
  const { get: loadExport } = Object.getOwnPropertyDescriptor(ReactNative, name);
  let value;
  if (loadExport) Object.defineProperty(ReactNative, name, { get: () => (value ??= loadExport()) });
}
