import { Button, IllustratedMessage } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ImportReport } from '@/services/api';

import { formatOwnersAndPets } from '../importText';

import { AnotherFileButton } from './AnotherFileButton';
import { ImportFrame, type ImportStepProps } from './ImportFrame';
import { SkippedRows } from './SkippedRows';

type ImportResultProps = ImportStepProps & { report: ImportReport; onDone: () => void };

export function ImportResult({ job, report, onChooseFile, onDone }: ImportResultProps) {
  const additions = formatOwnersAndPets(report.newOwnerCount, report.newPetCount);
  const title = additions ? `${additions} added` : 'Everyone was already here';
  useAnnouncement(title);

  return (
    <ImportFrame footer={<Button label="Done" onPress={onDone} />} ownerImport={job.ownerImport}>
      <IllustratedMessage
        illustration="success"
        message="Owners can now find themselves at the kiosk by phone number. It asks them for anything that's missing."
        title={title}
      >
        <SkippedRows report={report} />
        <AnotherFileButton onPress={onChooseFile} />
      </IllustratedMessage>
    </ImportFrame>
  );
}
