import { nativeAdapters } from '@/adapters/nativeAdapters';
import { App } from '@/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { browserAdapters } from './stand-ins/browserAdapters';

const isBrowser = Platform.OS === 'web';

// The development API listens on the bundler's host, one port higher, so a phone on the network finds it.
const bundlerUrl = new URL(isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${bundlerUrl.hostname}:${Number(bundlerUrl.port) + 1}`;

function DevApp() {
  return <App adapters={isBrowser ? browserAdapters : nativeAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(DevApp);
