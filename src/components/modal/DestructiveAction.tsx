import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, type IconName } from '@/components/common';

import { ConfirmSheet } from './ConfirmSheet';

type DestructiveActionProps = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Makes the call. A refusal is shown in the sheet. */
  onConfirm: () => Promise<unknown>;
  onSuccess?: () => void;
};

/** A button that makes a destructive call after a confirmation. */
export function DestructiveAction({
  label,
  accessibilityLabel,
  icon = 'trash-outline',
  onConfirm,
  onSuccess,
  ...sheetText
}: DestructiveActionProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => {
      setIsConfirming(false);
      onSuccess?.();
    },
  });

  function openSheet() {
    action.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        accessibilityLabel={accessibilityLabel}
        icon={icon}
        label={label}
        onPress={openSheet}
        size="compact"
        variant="destructiveSoft"
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheetText}
          error={action.error}
          loading={action.isPending}
          onClose={() => setIsConfirming(false)}
          onConfirm={action.mutate}
        />
      )}
    </>
  );
}
