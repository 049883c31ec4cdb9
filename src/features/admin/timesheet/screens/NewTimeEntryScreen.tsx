import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { Column } from '@/components/common';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { useApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createTimeEntryMutation } from '@/services/api';

import { EntryFields, StaffField } from '../components/EntryFields';
import { entryFormSchema, getEmptyValues, getEntryTimes } from '../entryForm';

export function NewTimeEntryScreen({ route }: StaticScreenProps<{ date: string }>) {
  const navigation = useStackNavigation();
  const { timezone } = useLocation();
  const createEntry = useMutation(createTimeEntryMutation());
  const form = useApiForm({
    schema: entryFormSchema,
    defaultValues: getEmptyValues(route.params.date),
    onSubmit: (values) =>
      createEntry.mutateAsync({
        body: { staffId: values.staffId, reason: values.reason, ...getEntryTimes(values, timezone) },
      }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <EditorScreen
      form={form}
      submitLabel="Save shift"
      subtitle="For someone who didn't clock in"
      title="Add a missed shift"
    >
      <Column gap="lg">
        <StaffField control={form.control} />
        <EntryFields control={form.control} isEndOptional />
      </Column>
    </EditorScreen>
  );
}
