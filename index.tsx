import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { App } from '@/App';

function ProductionApp() {
  return <App adapters={nativeAdapters} apiUrl={Constants.expoConfig?.extra?.apiUrl} />;
}

registerRootComponent(ProductionApp);
