/* global jest */

// The camera, library, image editor and GPS of the test device. mediaDevice.ts controls them.

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const takePictureAsync = jest.fn();

  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => onCameraReady?.(), [onCameraReady]);
    return null;
  }

  return { Camera: { requestCameraPermissionsAsync: jest.fn(), takePictureAsync }, CameraView };
});

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: 'webp' },
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
