import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { CheckMarkCard } from '@/components/common';
import { AddOnsStep } from '@/features/add-ons/components/AddOnsStep';
import { MissingDetailsGate } from '@/features/pets/components/MissingDetailsGate';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { CheckInOption } from '@/services/api';
import { formatNameList } from '@/utils/text';

import {
  type CheckInDraft,
  completeStep,
  listOptionsWithSameQuestions,
  recordAnswers,
} from '../checkInSteps';
import { CheckInSubmission } from '../components/CheckInSubmission';
import { QuestionsStep } from '../components/QuestionsStep';
import { useOpenCheckInStep } from '../hooks/useOpenCheckInStep';

/** Shows the current step of `draft`, or sends the check-in when no step is left. */
export function CheckInStepScreen({ route }: StaticScreenProps<{ draft: CheckInDraft }>) {
  const { draft } = route.params;
  const navigation = useStackNavigation();
  const openStep = useOpenCheckInStep();
  const [step] = draft.steps;
  if (!step) return <CheckInSubmission draft={draft} />;

  const nextDraft = completeStep(draft);
  switch (step.kind) {
    case 'details':
      // The next step replaces the gate, so that Back never returns to a finished one.
      return (
        <MissingDetailsGate
          onComplete={() => navigation.replace('CheckInStep', { draft: nextDraft })}
          requirements={step.requirements}
          step={2}
        />
      );
    case 'questions':
      return <HouseholdQuestions draft={draft} option={step.option} />;
    case 'addOns':
      return (
        <AddOnsStep
          appointment={step.appointment}
          onSubmit={() => openStep(nextDraft)}
          submitLabel={getSubmitLabel(nextDraft)}
        />
      );
  }
}

function HouseholdQuestions({ draft, option }: { draft: CheckInDraft; option: CheckInOption }) {
  const openStep = useOpenCheckInStep();
  const [isForAll, setIsForAll] = useState(false);
  const planOptions = listOptionsWithSameQuestions(draft, option);
  const answeredOptions = isForAll ? planOptions : [option];

  return (
    <QuestionsStep
      onSubmit={(answers) => openStep(recordAnswers(draft, answeredOptions, answers))}
      pet={option.pet}
      planName={option.planName}
      questions={option.questions}
      submitLabel={getSubmitLabel(recordAnswers(draft, answeredOptions, []))}
    >
      {planOptions.length > 1 && (
        <CheckMarkCard
          onPress={() => setIsForAll(!isForAll)}
          role="checkbox"
          selected={isForAll}
          subtitle={formatNameList(planOptions.map(({ pet }) => pet.name))}
          title="Same answers for all"
        />
      )}
    </QuestionsStep>
  );
}

function getSubmitLabel(nextDraft: CheckInDraft): string {
  return nextDraft.steps.length > 0 ? 'Continue' : 'Check in';
}
