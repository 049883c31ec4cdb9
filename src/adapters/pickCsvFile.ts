import { getDocumentAsync } from 'expo-document-picker';

import { createLocalFile } from './temporaryFiles';
import type { LocalFile } from './types';

/** Android's document providers disagree on the type of a `.csv` file and grey out unlisted types. */
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

export async function pickCsvFile(): Promise<LocalFile | null> {
  const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  return asset ? createLocalFile({ uri: asset.uri, name: asset.name, type: 'text/csv' }) : null;
}
