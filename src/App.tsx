import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceAdapters } from '@/adapters/types';
import { colors } from '@/constants';
import { AppNavigator } from '@/navigation/AppNavigator';
import { AdaptersContext } from '@/providers/AdaptersContext';
import { configureApiClient } from '@/services/apiClient';
import { monitorConnection } from '@/services/connection';
import { restoreBinding } from '@/services/deviceBinding';
import { queryClient } from '@/services/queryClient';

const FONTS = { NotoSans_400Regular, NotoSans_500Medium, NotoSans_700Bold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();
void SystemUI.setBackgroundColorAsync(colors.surface);

type AppProps = { adapters: DeviceAdapters; apiUrl: string };

export function App({ adapters, apiUrl }: AppProps) {
  const { KioskMode, secureStorage } = adapters;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isBindingRestored, setIsBindingRestored] = useState(false);
  const isReady = isBindingRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    configureApiClient(apiUrl, secureStorage);
    // If storage cannot be read, the device starts unbound, at Device Setup.
    void restoreBinding(secureStorage).finally(() => setIsBindingRestored(true));
    return monitorConnection(apiUrl);
  }, [apiUrl, secureStorage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <KioskMode />
              <AppNavigator />
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
