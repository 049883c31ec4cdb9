import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { Button, CallStaffButton, ErrorNotice, IllustratedMessage, QueryContent } from '@/components/common';
import { StepScreen } from '@/components/layout';
import {
  type AddOnOption,
  type Appointment,
  assignAddOn,
  getAddOnMenuOptions,
  removeAddOn,
} from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';
import { joinDetails } from '@/utils/text';

import { AddOnCard } from './AddOnCard';
import { RunningTotal } from './RunningTotal';

const MUTATION_KEY = ['changeAddOn'];

type AddOnsStepProps = { appointment: Appointment; submitLabel: string; onSubmit: () => void };

/** A whole step for the add-ons of a stored appointment. Each press is saved at once. */
export function AddOnsStep({ appointment, submitLabel, onSubmit }: AddOnsStepProps) {
  const menuQuery = useQuery(getAddOnMenuOptions({ path: { appointment_id: appointment.id } }));
  const isSaving = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const menu = menuQuery.data;
  const needsStaff =
    menuQuery.isError || menu?.options.some((option) => !option.available || isLocked(option));

  const footer = (
    <>
      {menu && <ErrorNotice error={menuQuery.error} onRetry={menuQuery.refetch} />}
      {menu && <RunningTotal readyAt={menu.estimatedReadyAt} total={menu.total} />}
      <Button disabled={isSaving} label={submitLabel} onPress={onSubmit} />
    </>
  );
  return (
    <StepScreen
      footer={footer}
      step={3}
      subtitle={joinDetails(appointment.service.name, 'You pay at pick-up.')}
      title={`Any extras for ${appointment.pet.name}?`}
    >
      <QueryContent query={menuQuery}>
        {({ options }) =>
          options.length === 0 ? (
            <IllustratedMessage illustration="empty" title="No extras for this service" />
          ) : (
            options.map((option) => (
              <AppointmentAddOnCard appointmentId={appointment.id} key={option.id} option={option} />
            ))
          )
        }
      </QueryContent>
      {needsStaff && <CallStaffButton size="compact" topic="add_ons" variant="link" />}
    </StepScreen>
  );
}

function AppointmentAddOnCard({ appointmentId, option }: { appointmentId: string; option: AddOnOption }) {
  const isAdded = option.assignment !== null;
  const changeAddOn = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (shouldAdd: boolean) => {
      if (shouldAdd) await assignAddOn({ body: { appointmentId, addOnId: option.id } });
      else await removeAddOn({ path: { appointment_id: appointmentId, add_on_id: option.id } });
    },
    onSettled: waitForRefetch,
  });
  const toggleAddOn = () => changeAddOn.mutate(!isAdded);
  // A request that timed out may have been applied, which the refetched menu then shows.
  const wasApplied = changeAddOn.variables === isAdded;

  return (
    <>
      <AddOnCard
        assignment={option.assignment}
        loading={changeAddOn.isPending}
        locked={isLocked(option)}
        offer={option}
        onPress={toggleAddOn}
        selected={isAdded}
      />
      {!wasApplied && <ErrorNotice error={changeAddOn.error} onRetry={toggleAddOn} />}
    </>
  );
}

function isLocked({ assignment, removable }: AddOnOption): boolean {
  return assignment !== null && !removable;
}
