import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { PHOTO_BASE64 } from '../photos';

const PERMISSION_REQUESTS = {
  camera: Camera.requestCameraPermissionsAsync,
  library: requestMediaLibraryPermissionsAsync,
  location: requestForegroundPermissionsAsync,
};

beforeEach(() => {
  Object.values(PERMISSION_REQUESTS).forEach((mock) => mock.mockResolvedValue({ granted: true }));
  Camera.takePictureAsync.mockResolvedValue({ uri: 'camera.jpg' });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

/** Decodes any `.jpg` as the sample photo, and nothing else. */
function createManipulatorContext(fileName) {
  const image = {
    width: 4,
    height: 3,
    saveAsync: async () => ({ uri: `data:image/png;name=${fileName};base64,${PHOTO_BASE64}` }),
    release: jest.fn(),
  };
  return {
    async renderAsync() {
      if (!fileName.endsWith('.jpg')) throw new Error(`fileName (${fileName}) is not an image`);
      return image;
    },
    crop: jest.fn(),
    release: jest.fn(),
  };
}

/** `name` is `camera`, `library` or `location`. */
export function denyPermission(name) {
  PERMISSION_REQUESTS[name].mockResolvedValue({ granted: false });
}

/** Sets the files that the user picks when the library opens. */
export function setLibrarySelection(fileNames) {
  launchImageLibraryAsync.mockResolvedValue({ assets: fileNames.map((uri) => ({ uri })) });
}

export function setDevicePosition(latitude, longitude) {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });
}
