import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type { DeviceAdapters, LocalFile, PhotoCameraProps } from '@/adapters/types';

export const fakePhoto: LocalFile = {
  name: 'photo.jpg',
  sizeBytes: 5,
  uri: 'file:///photo.jpg',
  formPart: new Blob(['photo']),
  remove: jest.fn(),
};

function FakePhotoCamera({ ref, onReady }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => fakePhoto }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

/** The picker and the scanner are inputs labelled "Picker" and "QR code": changing their text reports it. */
export function createFakeAdapters(overrides: Partial<DeviceAdapters> = {}): DeviceAdapters {
  const secrets = new Map<string, string>();
  return {
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    requestCameraPermission: async () => true,
    pickCsvFile: jest.fn(async () => null),
    shareCsvFile: jest.fn(async () => {}),
    printHtml: jest.fn(async () => {}),
    KioskMode: () => null,
    DateTimePicker: ({ onConfirm }) => <TextInput aria-label="Picker" onChangeText={onConfirm} />,
    QrScanner: ({ onScan }) => <TextInput aria-label="QR code" onChangeText={onScan} />,
    PhotoCamera: FakePhotoCamera,
    CardEntryView: ({ url }) => <View accessible aria-label={`Card page ${url}`} />,
    ...overrides,
  };
}
