import english from '@/assets/locales/en.json';
import japanese from '@/assets/locales/ja.json';
import { DEVELOPMENT_DIRECTORY, RELEASE_DIRECTORY, runJsonCommand } from './runJsonCommand';

/** Returns the Info.plist, entitlements and build properties as `expo prebuild` would write them. */
function generateIosFiles(projectDirectory) {
  const { ios, _internal } = runJsonCommand('expo config --type introspect', projectDirectory);
  return { ...ios, modResults: _internal.modResults };
}

const builds = {};

beforeAll(() => {
  builds.release = generateIosFiles(RELEASE_DIRECTORY);
  builds.development = generateIosFiles(DEVELOPMENT_DIRECTORY);
});

test.each(['release', 'development'])('the %s build adopts the UIScene life cycle', (buildName) => {
  const { UISceneConfigurations } = builds[buildName].infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('the release build has the motion purpose string that expo-location requires', () => {
  expect(builds.release.infoPlist.NSMotionUsageDescription).toContain('Ichizen');
});

test("the release build has the app's own purpose strings and no library default", () => {
  // Expo adds the development client's local network key, and a build phase strips it in Release.
  const purposeEntries = Object.entries(builds.release.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(purposeEntries)).toEqual(english.ios);
});

test('each purpose string has a Japanese translation', () => {
  expect(Object.keys(japanese.ios)).toEqual(Object.keys(english.ios));
});

test('the release build has the push and App Attest entitlements', () => {
  expect(builds.release.entitlements).toEqual({
    // Xcode changes this value to production when it signs an archive for distribution.
    'aps-environment': 'development',
    'com.apple.developer.devicecheck.appattest-environment': 'production',
  });
});

test('the development build has no entitlement, so a free Apple team can sign it', () => {
  expect(builds.development.entitlements).toEqual({});
});

test("the release build keeps expo-camera's barcode scanner on both platforms", () => {
  // The config plugin writes this property only to disable the scanner.
  const key = 'expo.camera.barcode-scanner-enabled';
  const { ios, android } = builds.release.modResults;

  expect(Object.keys(ios.podfileProperties)).not.toContain(key);
  expect(android.gradleProperties.map((property) => property.key)).not.toContain(key);
});
