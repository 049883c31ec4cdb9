import { type PropsWithChildren, useState } from 'react';

import { Button, ErrorNotice } from '@/components/common';
import type { FormSubmission } from '@/hooks/useApiForm';

import { Sheet } from './Sheet';
import { DiscardChangesSheet } from './UnsavedChangesGuard';

type FormSheetProps = PropsWithChildren<{
  title: string;
  form: FormSubmission;
  submitLabel: string;
  onClose: () => void;
  destructive?: boolean;
}>;

/** A short form in a sheet, with its submit button and error. Closing it after an edit asks first. */
export function FormSheet({
  title,
  form,
  submitLabel,
  onClose,
  destructive = false,
  children,
}: FormSheetProps) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const footer = (
    <>
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button
        label={submitLabel}
        loading={form.isSubmitting}
        onPress={form.submit}
        variant={destructive ? 'destructive' : 'primary'}
      />
    </>
  );

  return (
    <>
      <Sheet
        footer={footer}
        onClose={form.hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose}
        title={title}
      >
        {children}
      </Sheet>
      {isConfirmingClose && (
        <DiscardChangesSheet onClose={() => setIsConfirmingClose(false)} onDiscard={onClose} />
      )}
    </>
  );
}
