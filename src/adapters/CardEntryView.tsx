import { WebView } from 'react-native-webview';

import type { CardEntryViewProps } from './types';

export function CardEntryView({ url, onError }: CardEntryViewProps) {
  const { origin } = new URL(url);
  return (
    <WebView
      cacheEnabled={false}
      incognito
      onError={() => onError()}
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || request.url.startsWith(`${origin}/`)
      }
      // The library opens any URL outside this list in the system browser.
      originWhitelist={['*']}
      saveFormDataDisabled
      source={{ uri: url }}
    />
  );
}
