import { Section } from '@/components/common';
import type { ImportReport } from '@/services/api';
import { formatCount } from '@/utils/text';

import { FileLinesCard } from './FileLinesCard';

export function SkippedRows({ report }: { report: ImportReport }) {
  if (report.skippedRowCount === 0) return null;
  const title = formatCount(report.skippedRowCount, 'skipped row');
  return (
    <Section title={title}>
      <FileLinesCard
        lines={report.skippedRows.map(({ lineNumber, reason }) => ({ lineNumber, detail: reason }))}
        message="To add a skipped row, correct it in the file and import the file again."
        sheetTitle={title}
        totalCount={report.skippedRowCount}
      />
    </Section>
  );
}
