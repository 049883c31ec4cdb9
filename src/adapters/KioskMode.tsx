import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

export function KioskMode() {
  useKeepAwake();
  return (
    <>
      <StatusBar hidden style="dark" />
      <NavigationBar hidden />
    </>
  );
}
