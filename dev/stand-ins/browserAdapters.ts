import type { DeviceAdapters } from '@/adapters/types';

import { CardEntryView } from './CardEntryView';
import { DateTimePicker } from './DateTimePicker';
import { pickCsvFile, shareCsvFile } from './files';
import { PhotoCamera } from './PhotoCamera';
import { printHtml } from './printHtml';
import { QrScanner } from './QrScanner';

const SECURE_KEY_PREFIX = 'secure:';

/** Stand-ins for the device's hardware and system UI in the browser preview. */
export const browserAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  requestCameraPermission: async () => localStorage.getItem('dev.cameraPermission') !== 'denied',
  pickCsvFile,
  shareCsvFile,
  printHtml,
  KioskMode: () => null,
  DateTimePicker,
  QrScanner,
  PhotoCamera,
  CardEntryView,
};
