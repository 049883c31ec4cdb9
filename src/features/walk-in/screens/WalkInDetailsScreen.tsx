import type { StaticScreenProps } from '@react-navigation/native';

import { MissingDetailsGate } from '@/features/pets/components/MissingDetailsGate';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { getNextWalkInScreen, type WalkInDraft } from '../walkInSteps';

export function WalkInDetailsScreen({ route }: StaticScreenProps<{ draft: WalkInDraft }>) {
  const { pet, option } = route.params.draft;
  const navigation = useStackNavigation();

  // The next step replaces the gate, so that Back never returns to a finished one.
  function openNextStep() {
    const draft = { ...route.params.draft, hasPassedGate: true };
    navigation.replace(getNextWalkInScreen(draft), { draft });
  }

  return (
    <MissingDetailsGate
      onComplete={openNextStep}
      requirements={[{ petId: pet.id, fields: option.missingFields, requiredBy: option.service.name }]}
      step={2}
    />
  );
}
