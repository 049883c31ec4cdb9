import type { PropsWithChildren } from 'react';

import { Card, Column, Divider, ItemSummary } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useApiForm } from '@/hooks/useApiForm';
import type { AnswerInput, MembershipQuestion, PetSummary } from '@/services/api';
import { formatCount } from '@/utils/text';

import { buildAnswerSchema, getDefaultAnswerValues, listAnswers } from '../answerForm';

import { QuestionField } from './QuestionField';

type QuestionsStepProps = PropsWithChildren<{
  pet: PetSummary;
  planName?: string | null;
  questions: MembershipQuestion[];
  submitLabel: string;
  onSubmit: (answers: AnswerInput[]) => void;
}>;

/** A whole step that asks a plan's questions about one pet, with `children` above them. */
export function QuestionsStep({
  pet,
  planName,
  questions,
  submitLabel,
  onSubmit,
  children,
}: QuestionsStepProps) {
  const form = useApiForm({
    schema: buildAnswerSchema(questions),
    defaultValues: getDefaultAnswerValues(questions),
    onSubmit: async (values) => listAnswers(values),
    onSuccess: onSubmit,
  });
  const errorCount = Object.keys(form.formState.errors).length;
  const invalidMessage = `Please answer ${formatCount(errorCount, 'more question')}.`;
  return (
    <StepScreen
      footer={<SubmitButton form={form} invalidMessage={invalidMessage} label={submitLabel} />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      step={3}
      subtitle="Your answers go to the staff on duty."
      title={`${questions.length === 1 ? 'One question' : 'A few questions'} about ${pet.name}`}
    >
      {children}
      <Card>
        <Column gap="lg">
          <ItemSummary leading={<PetPortrait pet={pet} />} subtitle={planName} title={pet.name} />
          <Divider />
          {questions.map((question) => (
            <QuestionField control={form.control} key={question.id} question={question} />
          ))}
        </Column>
      </Card>
    </StepScreen>
  );
}
