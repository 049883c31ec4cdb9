import { StyleSheet, View } from 'react-native';

import { ErrorNotice, Notice, Row, StatCard } from '@/components/common';
import { spacing } from '@/constants';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import type { ImportReport } from '@/services/api';

import { formatOwnersAndPets } from '../importText';

import { AnotherFileButton } from './AnotherFileButton';
import { ImportAnswers } from './ImportAnswers';
import { ImportColumns } from './ImportColumns';
import { ImportFrame, type ImportStepProps } from './ImportFrame';
import { ImportNotices } from './ImportNotices';
import { SampleOwners } from './SampleOwners';
import { SkippedRows } from './SkippedRows';

type ImportPreviewProps = ImportStepProps & { report: ImportReport; onDone: () => void };

export function ImportPreview({ job, report, onChooseFile, onDone }: ImportPreviewProps) {
  const additions = formatOwnersAndPets(report.newOwnerCount, report.newPetCount);
  const duplicates = formatOwnersAndPets(report.existingOwnerCount, report.existingPetCount);
  const primaryAction = additions
    ? { label: `Import ${additions}`, loading: job.isStarting, onPress: job.startImport }
    : { label: 'Done', onPress: onDone };

  return (
    <ImportFrame
      footer={job.error ? <ErrorNotice error={job.error} /> : null}
      ownerImport={job.ownerImport}
      primaryAction={primaryAction}
      title="Import preview"
      width="full"
    >
      <ImportCounts report={report} />
      {duplicates ? (
        <Notice
          message={`Already in Wagdesk, so not added again: ${duplicates}.`}
          title={additions ? undefined : 'Nothing new to import'}
          tone="primary"
        />
      ) : null}
      {!additions && !duplicates && (
        <Notice message="None of this file's rows can be imported." tone="warning" />
      )}
      <View style={styles.sections}>
        <SplitColumns
          left={
            <>
              <SkippedRows report={report} />
              <SampleOwners owners={report.sampleOwners} />
              <ImportAnswers job={job} />
              <ImportNotices notices={report.notices} />
            </>
          }
          right={
            <>
              <ImportColumns report={report} />
              <AnotherFileButton onPress={onChooseFile} />
            </>
          }
          wideOnly
        />
      </View>
    </ImportFrame>
  );
}

function ImportCounts({ report }: { report: ImportReport }) {
  const cards = [
    { label: 'New owners', count: report.newOwnerCount, icon: 'people', tone: 'purple' },
    { label: 'New pets', count: report.newPetCount, icon: 'paw', tone: 'primary' },
    { label: 'Already here', count: report.existingOwnerCount, icon: 'checkmark-done', tone: 'success' },
    { label: 'Skipped rows', count: report.skippedRowCount, icon: 'alert-circle', tone: 'warning' },
  ] as const;
  return (
    <Row align="stretch" gap="sm" wrap>
      {cards.map(({ count, ...cardProps }) => (
        <StatCard key={cardProps.label} value={count.toLocaleString('en-US')} {...cardProps} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sections: { marginTop: spacing.sm },
});
