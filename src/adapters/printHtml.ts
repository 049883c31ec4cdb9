import { printAsync } from 'expo-print';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

/** iOS rejects when its print dialog closes without a print job. Android resolves. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
