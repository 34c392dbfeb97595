import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { A4_PAGE, type FileSharer } from './fileSharer';

/** In the cache. Files stay, because on Android the receiving app reads them after shareAsync ends. */
export const EXPORT_DIRECTORY = 'exports';

export const NATIVE_FILE_SHARER: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    const chunks = typeof content === 'string' ? [new TextEncoder().encode(content)] : content;
    for await (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType });
  },

  async shareCsv(fileName, text) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    // Bytes, because the conversion to a native string can drop a leading byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(fileName, html) {
    const { width, height, margin } = A4_PAGE;
    // iOS reads `margins`; Android reads the `@page` rule in `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareViewImage(viewRef) {
    // The default result is a temporary file outside EXPORT_DIRECTORY, which a sign-out would miss.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = prepareExportFile(`ichizen-${Date.now()}.png`);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}
