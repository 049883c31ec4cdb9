import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { Card, Column } from '@/components/common';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { useApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { correctTimeEntryMutation, type TimesheetEntry } from '@/services/api';

import { CorrectionHistory } from '../components/CorrectionHistory';
import { EntryFields } from '../components/EntryFields';
import { EntrySummary } from '../components/EntrySummary';
import { entryFormSchema, getEntryTimes, getEntryValues } from '../entryForm';

export function TimeEntryCorrectionScreen({ route }: StaticScreenProps<{ entry: TimesheetEntry }>) {
  const { entry } = route.params;
  const navigation = useStackNavigation();
  const { timezone } = useLocation();
  const correctEntry = useMutation(correctTimeEntryMutation());
  const form = useApiForm({
    schema: entryFormSchema,
    defaultValues: getEntryValues(entry, timezone),
    onSubmit: (values) =>
      correctEntry.mutateAsync({
        path: { entry_id: entry.id },
        body: { reason: values.reason, ...getEntryTimes(values, timezone, entry) },
      }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <EditorScreen form={form} submitLabel="Save correction" title="Correct shift">
      <Column gap="lg">
        <Card>
          <EntrySummary entry={entry} />
        </Card>
        <EntryFields control={form.control} isEndOptional={entry.clockOut === null && !entry.stale} />
        <CorrectionHistory corrections={entry.corrections} />
      </Column>
    </EditorScreen>
  );
}
