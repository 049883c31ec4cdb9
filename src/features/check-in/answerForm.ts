import { z } from 'zod';

import { type AnswerInput, type MembershipQuestion, zAnswerInput } from '@/services/api';
import { REQUIRED_MESSAGE } from '@/utils/validation';

type AnswerValue = AnswerInput['value'];

/** Indexed by question id. Null and blank text both mean that the question is unanswered. */
export type AnswerValues = Record<string, AnswerValue | null>;

export function getDefaultAnswerValues(questions: MembershipQuestion[]): AnswerValues {
  return Object.fromEntries(questions.map(({ id, kind }) => [id, kind === 'text' ? '' : null]));
}

export function buildAnswerSchema(questions: MembershipQuestion[]): z.ZodType<AnswerValues, AnswerValues> {
  const optionalValue = zAnswerInput.shape.value.nullable();
  const requiredValue = optionalValue.refine(isAnswered, REQUIRED_MESSAGE);
  return z.object(
    Object.fromEntries(questions.map(({ id, required }) => [id, required ? requiredValue : optionalValue])),
  );
}

export function listAnswers(values: AnswerValues): AnswerInput[] {
  return Object.entries(values).flatMap(([questionId, value]) =>
    isAnswered(value) ? { questionId, value } : [],
  );
}

function isAnswered(value: AnswerValue | null): value is AnswerValue {
  return typeof value === 'string' ? value.trim() !== '' : value !== null;
}
