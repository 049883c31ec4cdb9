import type { MissingDetails } from '@/features/pets/components/MissingDetailsGate';
import type { AnswerInput, Appointment, CheckInOption } from '@/services/api';
import { formatNameList } from '@/utils/text';

export type CheckInStep =
  | { kind: 'details'; requirements: MissingDetails[] }
  | { kind: 'questions'; option: CheckInOption }
  | { kind: 'addOns'; appointment: Appointment };

/** A check-in that has not been sent yet. */
export type CheckInDraft = {
  options: CheckInOption[];
  /** The current step, then those after it. */
  steps: CheckInStep[];
  /** Indexed by `getAnswerKey`. */
  answersByKey: Record<string, AnswerInput[]>;
};

/** Returns what has to be asked before `options` are checked in, in order. */
export function listCheckInSteps(options: CheckInOption[]): CheckInStep[] {
  const steps: CheckInStep[] = [];
  const requirements = mergeRequirements(options);
  if (requirements.length > 0) steps.push({ kind: 'details', requirements });
  for (const option of listOptionsToQuestion(options)) steps.push({ kind: 'questions', option });
  for (const { appointment, hasAddOns } of options) {
    if (appointment && hasAddOns) steps.push({ kind: 'addOns', appointment });
  }
  return steps;
}

export function createDraft(options: CheckInOption[]): CheckInDraft {
  return { options, steps: listCheckInSteps(options), answersByKey: {} };
}

export function completeStep(draft: CheckInDraft): CheckInDraft {
  return { ...draft, steps: draft.steps.slice(1) };
}

/** Stores `answers` for each of `options` and removes their question steps. */
export function recordAnswers(
  draft: CheckInDraft,
  options: CheckInOption[],
  answers: AnswerInput[],
): CheckInDraft {
  const keys = options.map(getAnswerKey);
  return {
    ...draft,
    steps: draft.steps.filter(
      (step) => step.kind !== 'questions' || !keys.includes(getAnswerKey(step.option)),
    ),
    answersByKey: { ...draft.answersByKey, ...Object.fromEntries(keys.map((key) => [key, answers])) },
  };
}

/** Returns `option` and the others in `draft` that still have to answer the same plan's questions. */
export function listOptionsWithSameQuestions(draft: CheckInDraft, option: CheckInOption): CheckInOption[] {
  return draft.steps.flatMap((step) =>
    step.kind === 'questions' && getPlanId(step.option) === getPlanId(option) ? step.option : [],
  );
}

/** A pet answers a plan's questions once, however many of its appointments the plan covers. */
export function getAnswerKey(option: CheckInOption): string {
  return `${option.pet.id}:${getPlanId(option)}`;
}

/** Returns the name of the service, or of the plan for a stay with no appointment. */
export function getPurposeName({ appointment, planName }: CheckInOption): string {
  return appointment?.service.name ?? planName ?? 'today';
}

function getPlanId({ questions }: CheckInOption): string | undefined {
  return questions[0]?.planId;
}

function listOptionsToQuestion(options: CheckInOption[]): CheckInOption[] {
  const optionsWithQuestions = options.filter(({ questions }) => questions.length > 0);
  return [...new Map(optionsWithQuestions.map((option) => [getAnswerKey(option), option])).values()];
}

function mergeRequirements(options: CheckInOption[]): MissingDetails[] {
  const incompleteOptions = options.filter(({ missingFields }) => missingFields.length > 0);
  const petIds = new Set(incompleteOptions.map(({ pet }) => pet.id));
  return [...petIds].map((petId) => {
    const petOptions = incompleteOptions.filter(({ pet }) => pet.id === petId);
    return {
      petId,
      fields: [...new Set(petOptions.flatMap(({ missingFields }) => missingFields))],
      requiredBy: formatNameList([...new Set(petOptions.map(getPurposeName))]),
    };
  });
}
