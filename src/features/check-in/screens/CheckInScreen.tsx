import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, CallStaffButton } from '@/components/common';
import { QueryFallbackStep, StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';
import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useOwner } from '@/hooks/useOwner';
import { type CheckInOption, listCheckInOptionsOptions } from '@/services/api';
import { resetSession } from '@/services/session';
import { toggleItem } from '@/utils/lists';
import { formatCount } from '@/utils/text';

import { type CheckInDraft, createDraft } from '../checkInSteps';
import { CheckInOptionCard } from '../components/CheckInOptionCard';
import { NothingBooked } from '../components/NothingBooked';
import { useOpenCheckInStep } from '../hooks/useOpenCheckInStep';

export function CheckInScreen() {
  const owner = useOwner();
  const optionsQuery = useQuery(listCheckInOptionsOptions({ path: { owner_id: owner.id } }));
  const options = optionsQuery.data;

  if (!options) {
    return (
      <QueryFallbackStep
        query={optionsQuery}
        skeletonCount={2}
        step={2}
        title={`Hi ${owner.firstName}!`}
        topic="check_in"
      />
    );
  }
  return options.length === 0 ? <NothingBooked /> : <CheckInList options={options} />;
}

function CheckInList({ options }: { options: CheckInOption[] }) {
  const { firstName } = useOwner();
  const openFlow = useOpenFlow();
  const openStep = useOpenCheckInStep();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const eligibleOptions = options.filter(({ eligible }) => eligible);
  const draft = createDraft(eligibleOptions.filter(({ id }) => !excludedIds.includes(id)));
  const canCheckIn = eligibleOptions.length > 0;
  const needsStaff = !canCheckIn || options.some(({ eligible, kind }) => !eligible && kind !== 'visit');

  const footer = canCheckIn ? (
    <Button
      disabled={draft.options.length === 0}
      label={getStartLabel(draft)}
      onPress={() => openStep(draft)}
    />
  ) : (
    <>
      <Button label="Start a walk-in" onPress={() => openFlow('walkIn')} variant="outline" />
      <Button label="Done" onPress={resetSession} />
    </>
  );
  return (
    <StepScreen
      footer={footer}
      step={2}
      subtitle={eligibleOptions.length > 1 ? 'Tap a pet to leave them out.' : undefined}
      title={`Hi ${firstName}! ${canCheckIn ? "Who's staying with us today?" : "Here's your day"}`}
    >
      {options.map((option) => (
        <CheckInOptionCard
          key={option.id}
          onToggle={() => setExcludedIds(toggleItem(excludedIds, option.id))}
          option={option}
          selected={draft.options.includes(option)}
        />
      ))}
      <MyPetsButton />
      {needsStaff && <CallStaffButton size="compact" topic="check_in" variant="link" />}
    </StepScreen>
  );
}

function getStartLabel({ options, steps }: CheckInDraft): string {
  const [firstOption] = options;
  if (!firstOption) return 'Choose a pet';
  const petCount = new Set(options.map(({ pet }) => pet.id)).size;
  const pets = petCount === 1 ? firstOption.pet.name : formatCount(petCount, 'pet');
  return steps.length > 0 ? `Continue with ${pets}` : `Check in ${pets}`;
}
