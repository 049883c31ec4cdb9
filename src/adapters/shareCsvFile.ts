import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  const file = new File(Paths.cache, 'exports', fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
