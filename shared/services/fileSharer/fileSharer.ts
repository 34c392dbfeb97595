import type { RefObject } from 'react';
import type { View } from 'react-native';

/** In points (1/72 inch). */
export const A4_PAGE = { width: 595, height: 842, margin: 42 };

interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Text, or chunks that are written as they arrive, so that a large file is never in memory. */
  content: string | AsyncIterable<Uint8Array>;
}

/** Creates a file and hands it to the system's share sheet. Dismissing the sheet is no error. */
export interface FileSharer {
  shareFile: (file: SharedFile) => Promise<void>;
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Prints `html` on A4 pages. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Captures a mounted view as a PNG. */
  shareViewImage: (viewRef: RefObject<View | null>) => Promise<void>;
}
