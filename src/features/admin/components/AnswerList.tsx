import { Column, Text } from '@/components/common';
import type { Answer } from '@/services/api';

function formatAnswer(value: Answer['value']): string {
  if (typeof value === 'string') return value;
  return value ? 'Yes' : 'No';
}

/** A Visit's answers to membership questions, for the inside of a card. */
export function AnswerList({ answers }: { answers: Answer[] }) {
  return answers.map(({ questionId, prompt, value }) => (
    <Column accessible gap="none" key={questionId}>
      <Text color="textMuted" variant="caption">
        {prompt}
      </Text>
      <Text weight="medium">{formatAnswer(value)}</Text>
    </Column>
  ));
}
