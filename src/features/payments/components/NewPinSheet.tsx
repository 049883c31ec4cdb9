import { useState } from 'react';

import { Column, Text } from '@/components/common';
import { PinPad } from '@/components/form';
import { Sheet } from '@/components/modal';
import { useFormatters } from '@/hooks/useFormatters';
import { usePinEntry } from '@/hooks/usePinEntry';

const MISMATCH_MESSAGE = "Those didn't match. Choose your PIN again.";

type NewPinSheetProps = { amount: string; onSubmit: (pin: string) => Promise<void>; onClose: () => void };

/** Takes a new card PIN twice, because a typing mistake is invisible in masked digits. */
export function NewPinSheet({ amount, onSubmit, onClose }: NewPinSheetProps) {
  const { formatMoney } = useFormatters();
  const [firstPin, setFirstPin] = useState<string>();
  const [mismatchCount, setMismatchCount] = useState(0);

  async function handlePin(pin: string): Promise<void> {
    if (firstPin === undefined) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      await onSubmit(pin);
    } else {
      setFirstPin(undefined);
      setMismatchCount(mismatchCount + 1);
    }
  }

  const entry = usePinEntry({ maxLength: 4, onSubmit: handlePin });
  const errorMessage = mismatchCount > 0 && !firstPin ? MISMATCH_MESSAGE : undefined;

  return (
    <Sheet onClose={onClose} title={firstPin ? 'Type it once more' : 'Choose a 4-digit PIN'}>
      <Column gap="sm">
        <Text color="textMuted">
          {firstPin
            ? `We'll charge ${formatMoney(amount)} and save the card.`
            : "Pick one that isn't your bank PIN."}
        </Text>
        <PinPad
          entry={{ ...entry, errorMessage, failureCount: mismatchCount }}
          label={firstPin ? 'Repeat new PIN' : 'New PIN'}
        />
      </Column>
    </Sheet>
  );
}
