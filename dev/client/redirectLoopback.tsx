import type { Browser } from '@/shared/services/browser/browser';

/** The server links to its stand-ins on loopback, which a phone reaches at `hostname` instead. */
export function redirectLoopback({ WebPage, openUrl }: Browser, hostname: string): Browser {
  function replaceHost(url: string): string {
    return url.replace('//127.0.0.1', `//${hostname}`);
  }

  return {
    WebPage: ({ url, returnUrl, ...props }) => (
      <WebPage {...props} url={replaceHost(url)} returnUrl={replaceHost(returnUrl)} />
    ),
    openUrl: (url) => openUrl(replaceHost(url)),
  };
}
