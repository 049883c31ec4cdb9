import { useMutation } from '@tanstack/react-query';

import { useIdlePause } from '@/hooks/useIdlePause';
import { useAdapters } from '@/providers/AdaptersContext';
import type { OwnerImport } from '@/services/api';

import { getUploadErrorMessage, uploadCsvFile } from '../uploadCsvFile';

export type FileUpload = {
  /** Opens the system's file picker. Cancelling it keeps `createdImport`. */
  chooseFile: () => void;
  fileName: string | undefined;
  isUploading: boolean;
  errorMessage: string | undefined;
  createdImport: OwnerImport | undefined;
};

export function useFileUpload(): FileUpload {
  const { pickCsvFile } = useAdapters();
  const upload = useMutation({ mutationFn: uploadCsvFile, meta: { isReadOnly: true } });
  const picker = useMutation({
    mutationFn: pickCsvFile,
    onSuccess: (file) => {
      if (file) upload.mutate(file);
    },
    onError: () => upload.reset(),
    meta: { isReadOnly: true },
  });
  // Touches on the system's file picker never reach the app, so they cannot count as activity.
  useIdlePause(picker.isPending || upload.isPending);
  const error = picker.error ?? upload.error;

  return {
    chooseFile: () => {
      if (!picker.isPending) picker.mutate();
    },
    fileName: upload.variables?.name,
    isUploading: upload.isPending,
    errorMessage: error ? getUploadErrorMessage(error) : undefined,
    createdImport: upload.data,
  };
}
