/** A FileSharer whose calls a test can inspect. */
export function createRecordingFileSharer() {
  return {
    shareFile: jest.fn(async () => undefined),
    shareCsv: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    shareViewImage: jest.fn(async () => undefined),
  };
}
