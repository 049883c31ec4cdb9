import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { Column, Text } from '@/components/common';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { useApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type RejectedClockEvent, resolveRejectedEventMutation } from '@/services/api';

import { EntryFields, StaffField } from '../components/EntryFields';
import { RejectedEventCard } from '../components/RejectedEventCard';
import { buildResolution, getEventValues, resolutionFormSchema } from '../entryForm';

export function ClockEventResolutionScreen({ route }: StaticScreenProps<{ event: RejectedClockEvent }>) {
  const { event } = route.params;
  const navigation = useStackNavigation();
  const { timezone } = useLocation();
  const resolveEvent = useMutation(resolveRejectedEventMutation());
  const form = useApiForm({
    schema: resolutionFormSchema,
    defaultValues: getEventValues(event, timezone),
    onSubmit: (values) =>
      resolveEvent.mutateAsync({
        path: { rejected_event_id: event.id },
        body: buildResolution(values, timezone),
      }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <EditorScreen form={form} submitLabel="Save shift" title="Add to timesheet">
      <Column gap="lg">
        <RejectedEventCard event={event} />
        <Text color="textMuted" variant="caption">
          To end a shift that is still open, leave the start time empty.
        </Text>
        <StaffField control={form.control} />
        <EntryFields control={form.control} isEndOptional isStartOptional />
      </Column>
    </EditorScreen>
  );
}
