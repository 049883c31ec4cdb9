import { Button, type ButtonProps } from '@/components/common';

import type { CredentialEntry } from '../hooks/useCredentialEntry';

type PinSubmitButtonProps = Pick<ButtonProps, 'label' | 'icon'> & { entry: CredentialEntry };

export function PinSubmitButton({ entry, ...buttonProps }: PinSubmitButtonProps) {
  return (
    <Button
      disabled={!entry.pin.canSubmit}
      loading={entry.isSubmitting}
      onPress={entry.pin.submit}
      {...buttonProps}
    />
  );
}
