import type { PropsWithChildren } from 'react';

import { SubmitButton } from '@/components/form';
import { AdminScreen } from '@/components/layout';
import type { FormSubmission } from '@/hooks/useApiForm';

type EditorScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  form: FormSubmission;
  submitLabel: string;
}>;

/** The frame of a record's form. */
export function EditorScreen({ form, submitLabel, ...screenProps }: EditorScreenProps) {
  return (
    <AdminScreen
      footer={<SubmitButton form={form} label={submitLabel} />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      width="form"
      {...screenProps}
    />
  );
}
