import { Button, type ButtonProps, ErrorNotice, Notice } from '@/components/common';
import type { FormSubmission } from '@/hooks/useApiForm';

type SubmitButtonProps = Omit<ButtonProps, 'onPress' | 'loading'> & {
  form: FormSubmission;
  /** Reports invalid fields, which may be scrolled out of view. */
  invalidMessage?: string;
};

/** A form's footer: the failure of its last submission, over the button that submits it. */
export function SubmitButton({
  form,
  invalidMessage = 'Not saved yet. Check the fields above.',
  ...buttonProps
}: SubmitButtonProps) {
  return (
    <>
      {form.hasInvalidFields && <Notice message={invalidMessage} tone="error" />}
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button loading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
