import { CardEntryView } from './CardEntryView';
import { DateTimePicker } from './DateTimePicker';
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
  DateTimePicker,
  QrScanner,
  PhotoCamera,
  CardEntryView,
};
