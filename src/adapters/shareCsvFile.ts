import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists, EXPORT_DIRECTORY_NAME } from './temporaryFiles';

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const EXPORT_RETENTION_MS = 10 * 60 * 1000;

export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  // One directory per export, so that deleting it spares a later export with the same `fileName`.
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  try {
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  } finally {
    setTimeout(() => deleteIfExists(directory), EXPORT_RETENTION_MS);
  }
}
