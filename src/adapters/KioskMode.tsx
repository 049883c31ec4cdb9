import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { deleteTemporaryFiles } from './temporaryFiles';

export function KioskMode() {
  useKeepAwake();
  useEffect(() => deleteTemporaryFiles(), []);
  return (
    <>
      <StatusBar hidden style="dark" />
      <NavigationBar hidden />
    </>
  );
}
