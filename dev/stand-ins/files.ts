import type { LocalFile } from '@/adapters/types';

export function createLocalFile(file: File): LocalFile {
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    sizeBytes: file.size,
    uri,
    formPart: file,
    remove: () => URL.revokeObjectURL(uri),
  };
}

export async function pickCsvFile(): Promise<LocalFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,text/csv';
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? createLocalFile(file) : null;
}

export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  const file = createLocalFile(new File([content], fileName, { type: 'text/csv' }));
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
  file.remove();
}
