import type { LocalFile } from '@/adapters/types';
import { buildUploadOptions, getErrorMessage, type OwnerImport, uploadOwnerImport } from '@/services/api';

export const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

class FileTooLargeError extends Error {}

/** Uploads `file` unless the server would refuse its size, and removes it from the device in every case. */
export async function uploadCsvFile(file: LocalFile): Promise<OwnerImport> {
  try {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new FileTooLargeError(`file.sizeBytes is ${file.sizeBytes}; the maximum is ${MAX_FILE_BYTES}`);
    }
    return (await uploadOwnerImport(buildUploadOptions(file))).data;
  } finally {
    file.remove();
  }
}

export function getUploadErrorMessage(error: unknown): string {
  if (error instanceof FileTooLargeError) {
    return `This file is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`;
  }
  return getErrorMessage(error);
}
