/** A FileSharer whose calls a test can inspect. */
export function createRecordingFileSharer() {
  return {
    shareCsv: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    shareViewImage: jest.fn(async () => undefined),
  };
}
