import type { Browser, WebPageProps } from '@/shared/services/browser/browser';
import { useEffect, type ReactNode } from 'react';

/** Shows hosted pages in the browser preview, where the native web view cannot run. */
export const FRAME_BROWSER: Browser = {
  WebPage: FrameWebPage,
  openUrl: (url) => Promise.resolve(window.open(url)),
};

function FrameWebPage({ url, returnUrl, onReturn }: WebPageProps): ReactNode {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === returnUrl) onReturn();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return <iframe src={url} style={{ flex: 1, border: 0 }} />;
}
