import type { FileSharer } from '@/shared/services/fileSharer/fileSharer';
import { captureRef } from 'react-native-view-shot';

/** Downloads each file. A report opens in a new tab, from which the browser prints it. */
export const BROWSER_FILE_SHARER: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const parts: BlobPart[] = [];
    if (typeof content === 'string') parts.push(content);
    else for await (const chunk of content) parts.push(chunk.slice());
    downloadFile(fileName, URL.createObjectURL(new Blob(parts, { type: mimeType })));
  },

  shareCsv(fileName, text) {
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'text/csv' })));
    return Promise.resolve();
  },

  sharePdf(_fileName, html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return Promise.resolve();
  },

  async shareViewImage(viewRef) {
    downloadFile('ichizen.png', await captureRef(viewRef, { result: 'data-uri' }));
  },
};

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}
