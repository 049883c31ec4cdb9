import { Button, type ButtonProps, ErrorNotice } from '@/components/common';
import type { FormSubmission } from '@/hooks/useApiForm';

type SubmitButtonProps = Omit<ButtonProps, 'onPress' | 'loading'> & { form: FormSubmission };

/** A form's footer: the failure of its last submission, over the button that submits it. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button loading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
