import { Button, ErrorNotice, Text } from '@/components/common';

import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  loading?: boolean;
  /** The failure of the confirmed call, shown in the sheet. */
  error?: unknown;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  loading,
  error,
}: ConfirmSheetProps) {
  const footer = (
    <>
      <Button label={confirmLabel} loading={loading} onPress={onConfirm} variant="destructive" />
      <Button label={cancelLabel} onPress={onClose} variant="outline" />
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} title={title}>
      <Text color="textMuted">{message}</Text>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
