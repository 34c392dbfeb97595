import { parseConfiguration } from './configuration';

test.each([undefined, '', ' '])(
  'parseConfiguration names a variable whose value is %j',
  (value) => {
    const result = parseConfiguration({ EXPO_PUBLIC_FIREBASE_API_KEY: value });

    expect(result.missingVariables).toContain('EXPO_PUBLIC_FIREBASE_API_KEY');
  },
);

test('parseConfiguration does not name a variable that is set', () => {
  const result = parseConfiguration({ EXPO_PUBLIC_FIREBASE_API_KEY: 'key' });

  expect(result.missingVariables).not.toContain('EXPO_PUBLIC_FIREBASE_API_KEY');
});
