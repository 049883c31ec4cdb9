import { File } from 'expo-file-system';

import type { LocalFile } from './types';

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
    remove: () => {
      if (file.exists) file.delete();
    },
  };
}
