import type { PropsWithChildren } from 'react';

import { Sheet } from '@/components/modal';

import type { PinOrBadge } from '../credential';
import { useCredentialEntry } from '../hooks/useCredentialEntry';

import { CredentialInput } from './CredentialInput';
import { PinSubmitButton } from './PinSubmitButton';

type StaffCredentialSheetProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  /** A rejection is shown in the sheet. */
  onCredential: (credential: PinOrBadge) => Promise<unknown>;
  onClose: () => void;
}>;

/** Takes a staff PIN or badge under `children`. It cannot be closed while `onCredential` is pending. */
export function StaffCredentialSheet({
  title,
  submitLabel,
  onCredential,
  onClose,
  children,
}: StaffCredentialSheetProps) {
  const entry = useCredentialEntry({ initialMethod: 'pin', onCredential });

  function handleClose() {
    if (!entry.isSubmitting) onClose();
  }

  return (
    <Sheet
      footer={entry.method === 'pin' && <PinSubmitButton entry={entry} label={submitLabel} />}
      onClose={handleClose}
      title={title}
    >
      {children}
      <CredentialInput entry={entry} />
    </Sheet>
  );
}
