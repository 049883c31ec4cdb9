import type { LocalFile } from '@/adapters/types';

const UPLOAD_TIMEOUT_MS = 60_000;

type UploadOptions = { body: { file: Blob }; bodySerializer: () => FormData; timeout: number };

/** The generated serializer accepts only a `Blob`, whereas React Native uploads a file by its URI. */
export function buildUploadOptions(file: LocalFile): UploadOptions {
  const formData = new FormData();
  formData.append('file', file.formPart);
  return { body: { file: file.formPart }, bodySerializer: () => formData, timeout: UPLOAD_TIMEOUT_MS };
}
