import type { ComponentProps } from 'react';

import { AdminScreen } from '@/components/layout';
import type { OwnerImport } from '@/services/api';
import { formatCount, joinDetails } from '@/utils/text';

import type { ImportJob } from '../hooks/useImportJob';

export type ImportStepProps = { job: ImportJob; onChooseFile: () => void };

type ImportFrameProps = Omit<ComponentProps<typeof AdminScreen>, 'title' | 'subtitle'> & {
  title?: string;
  ownerImport?: OwnerImport;
};

/** The frame of every step of the import, which names the file once there is one. */
export function ImportFrame({ ownerImport, ...screenProps }: ImportFrameProps) {
  const subtitle = ownerImport && joinDetails(ownerImport.fileName, formatCount(ownerImport.rowCount, 'row'));
  return <AdminScreen subtitle={subtitle} title="Import customers" width="form" {...screenProps} />;
}
