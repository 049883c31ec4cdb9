import { Section } from '@/components/common';
import type { ImportNotice } from '@/services/api';

import { FileLinesCard } from './FileLinesCard';

const TITLE = 'Good to know';

export function ImportNotices({ notices }: { notices: ImportNotice[] }) {
  if (notices.length === 0) return null;
  return (
    <Section title={TITLE}>
      {notices.map(({ kind, message, count, examples }) => (
        <FileLinesCard key={kind} lines={examples} message={message} sheetTitle={TITLE} totalCount={count} />
      ))}
    </Section>
  );
}
