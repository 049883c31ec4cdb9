import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Notice } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { AdminScreen } from '@/components/layout';
import type { ApiForm } from '@/hooks/useApiForm';

type EditorScreenProps<Values extends FieldValues, Parsed> = PropsWithChildren<{
  title: string;
  subtitle?: string;
  form: ApiForm<Values, Parsed>;
  submitLabel: string;
}>;

/** The frame of a record's form. Its footer reports invalid fields, which may be scrolled out of view. */
export function EditorScreen<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
  ...screenProps
}: EditorScreenProps<Values, Parsed>) {
  const { errors, isSubmitted } = form.formState;
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;
  const footer = (
    <>
      {hasInvalidFields && <Notice message="Not saved yet. Check the fields above." tone="error" />}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <AdminScreen footer={footer} hasUnsavedChanges={form.hasUnsavedChanges} width="form" {...screenProps} />
  );
}
