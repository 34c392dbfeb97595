import { defineMessages } from '../defineMessages';

export const photos = defineMessages({
  en: {
    camera: 'Camera',
    library: 'Library',
    add: 'Add',
    adding: 'Adding…',
    takePhoto: 'Take a photo',
    chooseFromLibrary: 'Choose from library',
    cover: 'Cover',
    coverHint: 'Tap a photo to make it the cover.',
    selectCover: 'Use photo {{number}} as the cover',
    remove: 'Remove photo {{number}}',
    privacyReminder: 'Keep faces and regular routes out of this post.',

    position: 'Photo {{number}} of {{total}}',
    loadFailed: 'This photo did not load.',

    turnFlashOn: 'Turn flash on',
    turnFlashOff: 'Turn flash off',
    switchCamera: 'Switch camera',
    retake: 'Retake',
    usePhoto: 'Use photo',
    cameraUnavailable: 'The camera could not start. You can add a photo from your library instead.',
    captureFailed: 'The photo could not be taken. Please try again.',

    openSettings: 'Open Settings',
    denied: {
      camera: {
        title: 'Camera access is off',
        message: 'To take a photo, allow Ichizen to use the camera in your phone’s settings.',
      },
      library: {
        title: 'Photo access is off',
        message: 'To choose a photo, allow Ichizen to see your photos in your phone’s settings.',
      },
    },
  },
  ja: {
    camera: 'カメラ',
    library: 'アルバム',
    add: '追加',
    adding: '追加中…',
    takePhoto: '写真を撮る',
    chooseFromLibrary: 'アルバムから選ぶ',
    cover: 'カバー',
    coverHint: '写真をタップするとカバーにできます。',
    selectCover: '{{number}}枚目の写真をカバーにする',
    remove: '{{number}}枚目の写真を削除',
    privacyReminder: '顔や経路は載せないようにしましょう。',

    position: '写真（{{total}}枚中{{number}}枚目）',
    loadFailed: '写真を読み込めませんでした。',

    turnFlashOn: 'フラッシュをオンにする',
    turnFlashOff: 'フラッシュをオフにする',
    switchCamera: 'カメラを切り替える',
    retake: '撮り直す',
    usePhoto: '写真を使う',
    cameraUnavailable: 'カメラを起動できませんでした。アルバムからも写真を追加できます。',
    captureFailed: '撮影できませんでした。もう一度お試しください。',

    openSettings: '端末の設定を開く',
    denied: {
      camera: {
        title: 'カメラを使えません',
        message: '写真を撮るには、端末の設定でIchizenにカメラの使用を許可してください。',
      },
      library: {
        title: '写真を開けません',
        message: '写真を選ぶには、端末の設定でIchizenに写真へのアクセスを許可してください。',
      },
    },
  },
});
