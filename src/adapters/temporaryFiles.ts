import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from './types';

export const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-camera and expo-document-picker write to the first two. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', EXPORT_DIRECTORY_NAME];

/** The shape in which React Native's `FormData` takes a file. */
type FileReference = { uri: string; name: string; type: string };

export function createLocalFile(reference: FileReference): LocalFile {
  const file = new File(reference.uri);
  return {
    name: reference.name,
    sizeBytes: file.size,
    uri: reference.uri,
    // TypeScript knows only the DOM's `FormData`, which takes a `Blob`.
    formPart: reference as unknown as Blob,
    remove: () => deleteIfExists(file),
  };
}

/** Deletes every photo, import and export, including those of a run that ended before its cleanup. */
export function deleteTemporaryFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
