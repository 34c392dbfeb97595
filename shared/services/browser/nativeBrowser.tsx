import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { Browser, WebPageProps } from './browser';

export const NATIVE_BROWSER: Browser = { WebPage: NativeWebPage, openUrl: openURL };

function NativeWebPage({ url, returnUrl, onReturn, onError }: WebPageProps): ReactNode {
  function shouldStartLoad(request: { url: string }): boolean {
    const isReturning = request.url.startsWith(returnUrl);
    if (isReturning) onReturn();
    return !isReturning;
  }

  return (
    <WebView
      source={{ uri: url }}
      startInLoadingState
      // Identity verification shows the camera inside the page.
      allowsInlineMediaPlayback
      onShouldStartLoadWithRequest={shouldStartLoad}
      onError={onError}
    />
  );
}
