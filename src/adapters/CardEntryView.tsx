import { View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { CardEntryViewProps } from './types';

/** The server sends the card form again with this status when a field is invalid. */
const INVALID_FORM_STATUS = 422;

type NavigationRequest = { url: string; isTopFrame?: boolean };

export function CardEntryView({ url, onError }: CardEntryViewProps) {
  const { origin } = new URL(url);

  function isSameOrigin(targetUrl: string): boolean {
    return targetUrl.startsWith(`${origin}/`);
  }

  /** Android omits `isTopFrame`, and loads a gateway's iframes without asking. */
  function isNavigationAllowed(request: NavigationRequest): boolean {
    return request.isTopFrame === false || isSameOrigin(request.url);
  }

  /** Android navigates unchecked for a POST, and when `isNavigationAllowed` takes over 250 ms. */
  function handlePageChange(pageUrl: string): void {
    if (pageUrl.startsWith('http') && !isSameOrigin(pageUrl)) onError();
  }

  function handleHttpError(statusCode: number): void {
    if (statusCode !== INVALID_FORM_STATUS) onError();
  }

  return (
    <WebView
      allowsLinkPreview={false}
      cacheEnabled={false}
      incognito
      onContentProcessDidTerminate={() => onError()}
      onError={() => onError()}
      onHttpError={({ nativeEvent }) => handleHttpError(nativeEvent.statusCode)}
      onLoadStart={({ nativeEvent }) => handlePageChange(nativeEvent.url)}
      // With a handler, the library cancels every request for a new window.
      onOpenWindow={() => {}}
      onRenderProcessGone={() => onError()}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      // The library opens any URL outside this list in the system browser.
      originWhitelist={['*']}
      // The screen shows its own message in place of the library's error codes.
      renderError={() => <View />}
      saveFormDataDisabled
      source={{ uri: url }}
      startInLoadingState
      suppressMenuItems={['copy', 'cut', 'lookup', 'share', 'translate']}
    />
  );
}
