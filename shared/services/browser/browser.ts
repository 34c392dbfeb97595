import type { ComponentType } from 'react';

export interface WebPageProps {
  url: string;
  /** Navigating to this address calls `onReturn` instead. */
  returnUrl: string;
  onReturn: () => void;
  onError: () => void;
}

/** Shows a provider's hosted pages, inside the app or in the system's browser. */
export interface Browser {
  WebPage: ComponentType<WebPageProps>;
  openUrl: (url: string) => Promise<unknown>;
}
