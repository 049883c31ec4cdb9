import type { ComponentType, Ref } from 'react';

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** A temporary file. Whoever receives one calls `remove` when done with it. */
export type LocalFile = {
  name: string;
  sizeBytes: number;
  /** Displayable by `Image`. */
  uri: string;
  /** What this platform's `FormData` accepts as a file. */
  formPart: Blob;
  remove: () => void;
};

/** Open while mounted. Values are `YYYY-MM-DD` in date mode and `HH:MM` in time mode. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

/** Fills its parent with the front camera. `onScan` fires for every frame that shows a QR code. */
export type QrScannerProps = { onScan: (text: string) => void; onError: () => void };

export type PhotoCameraHandle = { takePhoto: () => Promise<LocalFile> };

/** Fills its parent with the camera. `takePhoto` works once `onReady` has fired. */
export type PhotoCameraProps = {
  ref: Ref<PhotoCameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
};

/** Fills its parent with the server's card page at `url`. */
export type CardEntryViewProps = { url: string; onError: () => void };

/** Everything that needs the device's own hardware or system UI. The entry point supplies it. */
export type DeviceAdapters = {
  secureStorage: SecureStorage;
  requestCameraPermission: () => Promise<boolean>;
  /** Resolves to null if the person cancels. */
  pickCsvFile: () => Promise<LocalFile | null>;
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
  /** Also resolves if the person cancels. */
  printHtml: (html: string) => Promise<void>;
  /** Mount it once. Hides the system bars, keeps the screen awake and deletes an earlier run's files. */
  KioskMode: ComponentType;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  CardEntryView: ComponentType<CardEntryViewProps>;
};
