import type { StaticScreenProps } from '@react-navigation/native';

import { QuestionsStep } from '@/features/check-in/components/QuestionsStep';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { AnswerInput } from '@/services/api';

import { getNextWalkInScreen, type WalkInDraft } from '../walkInSteps';

export function WalkInQuestionsScreen({ route }: StaticScreenProps<{ draft: WalkInDraft }>) {
  const { pet, option } = route.params.draft;
  const navigation = useStackNavigation();

  function openNextStep(answers: AnswerInput[]) {
    const draft = { ...route.params.draft, answers };
    navigation.navigate(getNextWalkInScreen(draft), { draft });
  }

  return (
    <QuestionsStep
      onSubmit={openNextStep}
      pet={pet}
      planName={option.coveringPlan?.name}
      questions={option.questions}
      submitLabel="Continue"
    />
  );
}
