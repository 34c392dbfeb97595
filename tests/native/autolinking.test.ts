import { DEVELOPMENT_DIRECTORY, RELEASE_DIRECTORY, runJsonCommand } from './runJsonCommand';

function listLinkedPackages(projectDirectory, platform) {
  const [{ dependencies }, { modules }] = ['react-native-config', 'resolve'].map((command) =>
    runJsonCommand(`expo-modules-autolinking ${command} --platform ${platform}`, projectDirectory),
  );
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

describe.each(['ios', 'android'])('autolinking for %s', (platform) => {
  let releasePackages;

  beforeAll(() => {
    releasePackages = listLinkedPackages(RELEASE_DIRECTORY, platform);
  });

  test('links React Native libraries and Expo modules into the release build', () => {
    expect(releasePackages).toEqual(expect.arrayContaining(['react-native-maps', 'expo-camera']));
  });

  test('omits the development client from the release build', () => {
    expect(releasePackages).not.toContain('expo-dev-client');
  });

  test("links the development client and the release's packages into the development build", () => {
    expect(listLinkedPackages(DEVELOPMENT_DIRECTORY, platform)).toEqual(
      expect.arrayContaining([...releasePackages, 'expo-dev-client']),
    );
  });
});
