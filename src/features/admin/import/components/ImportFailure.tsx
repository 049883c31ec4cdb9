import { Button, ErrorNotice, IllustratedMessage } from '@/components/common';

import { AnotherFileButton } from './AnotherFileButton';
import { ImportFrame, type ImportStepProps } from './ImportFrame';

export function ImportFailure({ job, onChooseFile }: ImportStepProps) {
  const { ownerImport } = job;
  const wasConfirmed = ownerImport.status === 'import_failed';
  return (
    <ImportFrame ownerImport={ownerImport}>
      <IllustratedMessage
        illustration="error"
        message={ownerImport.errorMessage ?? undefined}
        title={wasConfirmed ? "The import didn't finish" : "We couldn't check this file"}
      >
        <ErrorNotice error={job.error} />
        <Button
          icon="refresh"
          label="Try again"
          loading={job.isStarting}
          onPress={wasConfirmed ? job.startImport : () => job.startPreview({})}
        />
        <AnotherFileButton onPress={onChooseFile} />
      </IllustratedMessage>
    </ImportFrame>
  );
}
