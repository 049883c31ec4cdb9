import { Column, Text } from '@/components/common';
import { PinPad } from '@/components/form';
import { Sheet } from '@/components/modal';
import { useFormatters } from '@/hooks/useFormatters';
import { usePinEntry } from '@/hooks/usePinEntry';
import type { SavedCard } from '@/services/api';

import { formatCard } from '../paymentText';

import { RemoveCardButton } from './RemoveCardButton';
import type { TenderSheetProps } from './types';

export function SavedCardSheet({ card, amount, onSubmit, onClose }: TenderSheetProps & { card: SavedCard }) {
  const { formatMoney } = useFormatters();
  const entry = usePinEntry({
    maxLength: 4,
    onSubmit: (cardPin) => onSubmit({ savedCardId: card.id, cardPin }),
  });

  return (
    <Sheet onClose={onClose} title="Enter your card PIN">
      <Column gap="sm">
        <Text color="textMuted">
          Type the PIN you chose for {formatCard(card)} to pay{' '}
          <Text weight="bold">{formatMoney(amount)}</Text>.
        </Text>
        <PinPad entry={entry} label="Card PIN" />
        <RemoveCardButton card={card} label="Forgot your PIN?" />
      </Column>
    </Sheet>
  );
}
