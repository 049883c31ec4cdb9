import { type PropsWithChildren, useState } from 'react';

import { DiscardChangesSheet, Sheet } from '@/components/modal';
import type { FormSubmission } from '@/hooks/useApiForm';

import { SubmitButton } from './SubmitButton';

type FormSheetProps = PropsWithChildren<{
  title: string;
  form: FormSubmission;
  submitLabel: string;
  onClose: () => void;
  destructive?: boolean;
}>;

/** A short form in a sheet. Closing it after an edit asks first. */
export function FormSheet({
  title,
  form,
  submitLabel,
  onClose,
  destructive = false,
  children,
}: FormSheetProps) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <>
      <Sheet
        footer={
          <SubmitButton form={form} label={submitLabel} variant={destructive ? 'destructive' : 'primary'} />
        }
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
