import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { CheckboxField, ChoiceField, FormCard, TextField } from '@/components/form';
import { DestructiveAction } from '@/components/modal';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import {
  archiveQuestion,
  createQuestion,
  type MembershipPlan,
  type MembershipQuestion,
  updateQuestion,
  zQuestionInput,
} from '@/services/api';

import { QuestionOptionsField } from '../components/QuestionOptionsField';
import { questionKindLabels } from '../questionText';

const KIND_OPTIONS = Object.entries(questionKindLabels).map(([value, label]) => ({ value, label }));

const questionSchema = zQuestionInput
  .pick({ prompt: true, kind: true, required: true })
  .extend({ options: z.array(z.string().trim()) })
  .transform((values) => ({
    ...values,
    options: values.kind === 'choice' ? values.options.filter(Boolean) : [],
  }));

type QuestionEditorScreenProps = StaticScreenProps<{ plan: MembershipPlan; question?: MembershipQuestion }>;

export function QuestionEditorScreen({ route }: QuestionEditorScreenProps) {
  const { plan, question } = route.params;
  const navigation = useStackNavigation();
  const form = useRecordForm({
    schema: questionSchema,
    defaultValues: {
      prompt: question?.prompt ?? '',
      kind: question?.kind ?? 'yesno',
      options: question?.kind === 'choice' ? question.options : ['', ''],
      required: question?.required ?? true,
    },
    onSubmit: async (body) =>
      question
        ? updateQuestion({ path: { question_id: question.id }, body })
        : createQuestion({ body: { ...body, planId: plan.id } }),
    onSuccess: navigation.goBack,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <EditorScreen
      form={form}
      submitLabel="Save question"
      subtitle={`For ${plan.name}`}
      title={question ? 'Edit question' : 'New question'}
    >
      <FormCard>
        <TextField control={control} label="Question" name="prompt" />
        <ChoiceField control={control} label="Type of answer" name="kind" options={KIND_OPTIONS} />
        {kind === 'choice' && <QuestionOptionsField control={control} label="Choices" name="options" />}
      </FormCard>
      <CheckboxField
        control={control}
        hint="Members can't check in without answering."
        label="Required"
        name="required"
      />
      {question && (
        <DestructiveAction
          confirmLabel="Yes, delete"
          label="Delete question"
          message="Members will no longer be asked. Their past answers are kept."
          onConfirm={() => archiveQuestion({ path: { question_id: question.id } })}
          onSuccess={() => form.exitForm(navigation.goBack)}
          title="Delete this question?"
        />
      )}
    </EditorScreen>
  );
}
