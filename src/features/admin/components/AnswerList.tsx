import { LabeledValue } from '@/components/common';
import type { Answer } from '@/services/api';

function formatAnswer(value: Answer['value']): string {
  if (typeof value === 'string') return value;
  return value ? 'Yes' : 'No';
}

/** A Visit's answers to membership questions, for the inside of a card. */
export function AnswerList({ answers }: { answers: Answer[] }) {
  return answers.map(({ questionId, prompt, value }) => (
    <LabeledValue key={questionId} label={prompt} value={formatAnswer(value)} />
  ));
}
