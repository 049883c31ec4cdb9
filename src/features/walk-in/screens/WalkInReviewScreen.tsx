import type { StaticScreenProps } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, CallStaffButton, ErrorNotice, Notice } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { AddOnCard } from '@/features/add-ons/components/AddOnCard';
import { RunningTotal } from '@/features/add-ons/components/RunningTotal';
import { useFormatters } from '@/hooks/useFormatters';
import { getApiError, getWalkInSlotOptions, isRefusal } from '@/services/api';
import { toggleItem } from '@/utils/lists';

import { SlotCard } from '../components/SlotCard';
import { useBookWalkIn } from '../hooks/useBookWalkIn';
import type { WalkInDraft } from '../walkInSteps';

/** The add-ons, the earliest slot that fits them and the total. Nothing is stored until it is confirmed. */
export function WalkInReviewScreen({ route }: StaticScreenProps<{ draft: WalkInDraft }>) {
  const { draft } = route.params;
  const { pet, option, answers } = draft;
  const { formatTime } = useFormatters();
  const [addOnIds, setAddOnIds] = useState(draft.addOnIds ?? []);
  const request = { petId: pet.id, serviceId: option.service.id, addOnIds };
  const slotQuery = useQuery({
    ...getWalkInSlotOptions({ query: request }),
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const slot = slotQuery.isError ? undefined : slotQuery.data;
  const booking = useBookWalkIn();
  // A booking that timed out may hold the last slot itself, so only resending it tells the outcome.
  const isOutcomeUnknown = booking.isPending || (booking.isError && !isRefusal(booking.error));

  function toggleAddOn(addOnId: string) {
    booking.reset();
    setAddOnIds(toggleItem(addOnIds, addOnId));
  }

  const footer = (
    <>
      {booking.isError && (slot || isOutcomeUnknown) && (
        <ErrorNotice error={booking.error} onRetry={() => booking.mutate(booking.variables)} />
      )}
      {slotQuery.isError && !isOutcomeUnknown && (
        <SlotError error={slotQuery.error} hasAddOns={addOnIds.length > 0} onRetry={slotQuery.refetch} />
      )}
      {slot && <RunningTotal readyAt={slot.estimatedReadyAt} total={slot.total} />}
      <Button
        disabled={!slot}
        label={slot ? `Check in for ${formatTime(slot.start)}` : 'Check in'}
        loading={booking.isPending || slotQuery.isFetching}
        onPress={() => slot && booking.mutate({ ...request, answers, start: slot.start })}
      />
    </>
  );
  return (
    <StepScreen
      footer={footer}
      isNavigationLocked={booking.isPending}
      step={3}
      subtitle={
        option.coveringPlan
          ? `${option.service.name} is covered by ${option.coveringPlan.name}.`
          : 'You pay at pick-up.'
      }
      title={option.addOns.length > 0 ? `Any extras for ${pet.name}?` : `Ready to check ${pet.name} in?`}
    >
      <SlotCard draft={draft} slot={slot} />
      {option.addOns.map((offer) => (
        <AddOnCard
          assignment={slot?.addOns.find(({ addOnId }) => addOnId === offer.id)}
          disabled={booking.isPending}
          key={offer.id}
          offer={offer}
          onPress={() => toggleAddOn(offer.id)}
          selected={addOnIds.includes(offer.id)}
        />
      ))}
      {slotQuery.isError && <CallStaffButton size="compact" topic="walk_in" />}
    </StepScreen>
  );
}

type SlotErrorProps = { error: unknown; hasAddOns: boolean; onRetry: () => void };

function SlotError({ error, hasAddOns, onRetry }: SlotErrorProps) {
  const { code, message } = getApiError(error);
  if (code !== 'no_availability') return <ErrorNotice error={error} onRetry={onRetry} />;
  return (
    <Notice
      announce
      message={hasAddOns ? "We can't fit all of this in today. Try removing an extra." : message}
      title="No availability"
      tone="warning"
    />
  );
}
