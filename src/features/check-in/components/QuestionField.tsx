import type { Control } from 'react-hook-form';

import { ChoiceField, TextField, YES_NO_OPTIONS } from '@/components/form';
import type { MembershipQuestion } from '@/services/api';

import type { AnswerValues } from '../answerForm';

/** The server's limit, which the generated schema of a boolean-or-text value does not carry. */
const MAX_ANSWER_LENGTH = 1000;

type QuestionFieldProps = {
  control: Control<AnswerValues, unknown, AnswerValues>;
  question: MembershipQuestion;
};

export function QuestionField({ control, question }: QuestionFieldProps) {
  const { id, kind, options, prompt, required } = question;
  const fieldProps = { control, name: id, label: required ? prompt : `${prompt} (optional)` };

  if (kind === 'text')
    return <TextField maxLength={MAX_ANSWER_LENGTH} returnKeyType="done" {...fieldProps} />;
  return (
    <ChoiceField
      clearable={!required}
      options={kind === 'yesno' ? YES_NO_OPTIONS : options.map((value) => ({ value, label: value }))}
      {...fieldProps}
    />
  );
}
