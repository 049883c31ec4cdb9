import type { AnswerInput, PetSummary, WalkInOption } from '@/services/api';

/** A walk-in that has not been confirmed yet. */
export type WalkInDraft = {
  pet: PetSummary;
  option: WalkInOption;
  /** The add-ons that start out selected. */
  addOnIds?: string[];
  hasPassedGate?: boolean;
  answers?: AnswerInput[];
};

type WalkInStepScreen = 'WalkInDetails' | 'WalkInQuestions' | 'WalkInReview';

/** Returns the first screen that still has something to ask about `draft`. */
export function getNextWalkInScreen({ option, hasPassedGate, answers }: WalkInDraft): WalkInStepScreen {
  if (option.missingFields.length > 0 && !hasPassedGate) return 'WalkInDetails';
  if (option.questions.length > 0 && !answers) return 'WalkInQuestions';
  return 'WalkInReview';
}
