import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QueryFallbackStep, StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';
import { useOwner } from '@/hooks/useOwner';
import { listOwnerVisitsOptions } from '@/services/api';
import { toggleItem } from '@/utils/lists';

import { CheckOutFooter } from '../components/CheckOutFooter';
import { NoOpenVisits } from '../components/NoOpenVisits';
import { PetBillCard } from '../components/PetBillCard';
import { useVisitsQuote } from '../hooks/useVisitsQuote';
import { groupVisitsByPet } from '../petVisits';

const TITLE = 'Time to go home';

export function CheckOutScreen() {
  const owner = useOwner();
  const [excludedPetIds, setExcludedPetIds] = useState<string[]>([]);
  const visitsQuery = useQuery(listOwnerVisitsOptions({ path: { owner_id: owner.id } }));
  const groups = groupVisitsByPet(visitsQuery.data ?? []);
  const quoteQuery = useVisitsQuote(groups);

  if (visitsQuery.data?.length === 0) return <NoOpenVisits />;
  if (!quoteQuery.data) {
    const query = visitsQuery.data ? quoteQuery : visitsQuery;
    return <QueryFallbackStep query={query} skeletonCount={2} step={2} title={TITLE} topic="check_out" />;
  }

  const { lineItems } = quoteQuery.data;
  const selectedGroups = groups.filter(({ pet }) => !excludedPetIds.includes(pet.id));
  return (
    <StepScreen
      footer={<CheckOutFooter groups={selectedGroups} />}
      step={2}
      subtitle={groups.length > 1 ? "Tap a pet who isn't leaving yet." : "Here's today's visit."}
      title={TITLE}
    >
      {groups.map((group) => (
        <PetBillCard
          {...group}
          key={group.pet.id}
          lineItems={lineItems.filter(({ petId }) => petId === group.pet.id)}
          onPress={() => setExcludedPetIds(toggleItem(excludedPetIds, group.pet.id))}
          selected={selectedGroups.includes(group)}
        />
      ))}
      <MyPetsButton />
    </StepScreen>
  );
}
