import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { CardEntryView } from './CardEntryView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { KioskMode } from './KioskMode';
import { PhotoCamera } from './PhotoCamera';
import { pickCsvFile } from './pickCsvFile';
import { printHtml } from './printHtml';
import { QrScanner } from './QrScanner';
import { requestCameraPermission } from './requestCameraPermission';
import { secureStorage } from './secureStorage';
import { shareCsvFile } from './shareCsvFile';
import type { DeviceAdapters } from './types';

export const nativeAdapters: DeviceAdapters = {
  secureStorage,
  requestCameraPermission,
  pickCsvFile,
  shareCsvFile,
  printHtml,
  KioskMode,
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  QrScanner,
  PhotoCamera,
  CardEntryView,
};
