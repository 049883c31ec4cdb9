import { Card, Section } from '@/components/common';
import { FieldFrame, OptionGroup } from '@/components/form';
import { zImportOptions } from '@/services/api';

import type { ImportJob } from '../hooks/useImportJob';
import { importQuestions } from '../importQuestions';

/** The answers given about this file. Changing one previews the file again. */
export function ImportAnswers({ job }: { job: ImportJob }) {
  const { ownerImport, startPreview } = job;
  const answeredNames = zImportOptions.keyof().options.filter((name) => ownerImport[name] !== null);
  if (answeredNames.length === 0) return null;

  return (
    <Section title="Your answers">
      <Card>
        {answeredNames.map((name) => (
          <FieldFrame key={name} label={importQuestions[name].prompt}>
            <OptionGroup<string | null>
              label={importQuestions[name].prompt}
              onPress={(value) => startPreview({ [name]: value })}
              options={importQuestions[name].choices}
              selectedValues={[ownerImport[name]]}
            />
          </FieldFrame>
        ))}
      </Card>
    </Section>
  );
}
