import type { PropsWithChildren } from 'react';

import { CallStaffButton, QueryContent } from '@/components/common';
import { StepScreen } from '@/components/layout';
import type { PetSummary } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

import { useWalkInOptions } from '../hooks/useWalkInOptions';

import { WalkInOptionCard } from './WalkInOptionCard';

/** A whole step that lists the services for `pet`, with `children` under them. */
export function ServiceStep({ pet, children }: PropsWithChildren<{ pet: PetSummary }>) {
  const optionsQuery = useWalkInOptions(pet.id);
  const needsStaff =
    optionsQuery.isError ||
    optionsQuery.data?.some(({ alreadyCheckedIn, slot }) => alreadyCheckedIn || !slot);

  return (
    <StepScreen
      step={2}
      subtitle="Each shows our earliest opening."
      title={`What does ${pet.name} need today?`}
    >
      <QueryContent query={optionsQuery}>
        {(options) =>
          options.map((option) => (
            <WalkInOptionCard
              draft={{ pet, option }}
              key={option.service.id}
              subtitle={joinDetails(
                formatDuration(option.service.durationMin),
                option.slot?.staff &&
                  !option.alreadyCheckedIn &&
                  `with ${getFirstName(option.slot.staff.name)}`,
              )}
              title={option.service.name}
            />
          ))
        }
      </QueryContent>
      {children}
      {needsStaff && <CallStaffButton size="compact" topic="walk_in" variant="link" />}
    </StepScreen>
  );
}
