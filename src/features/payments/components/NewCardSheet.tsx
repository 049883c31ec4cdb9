import { useState } from 'react';

import { Button, CheckMarkCard, IconTile, ItemSummary } from '@/components/common';
import { Sheet } from '@/components/modal';
import { useFormatters } from '@/hooks/useFormatters';

import type { EnteredCard } from '../hooks/usePaymentMethods';
import { formatCard } from '../paymentText';

import { NewPinSheet } from './NewPinSheet';
import type { TenderSheetProps } from './types';

type NewCardSheetProps = TenderSheetProps & { card: EnteredCard; onEnterCard: () => void };

export function NewCardSheet({ card, amount, onSubmit, onClose, onEnterCard }: NewCardSheetProps) {
  const { formatMoney } = useFormatters();
  const [saveCard, setSaveCard] = useState(false);
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const newCard = { cardEntryId: card.cardEntryId, saveCard };

  if (isChoosingPin) {
    return (
      <NewPinSheet
        amount={amount}
        onClose={() => setIsChoosingPin(false)}
        onSubmit={(cardPin) => onSubmit({ newCard, cardPin })}
      />
    );
  }

  const footer = saveCard ? (
    <Button label="Choose a PIN and pay" onPress={() => setIsChoosingPin(true)} />
  ) : (
    <Button icon="lock-closed" label={`Pay ${formatMoney(amount)}`} onPress={() => onSubmit({ newCard })} />
  );
  return (
    <Sheet footer={footer} onClose={onClose} title="Ready to pay">
      <ItemSummary
        leading={<IconTile icon="card" />}
        subtitle="Not charged yet"
        title={formatCard(card)}
        trailing={
          <Button
            accessibilityLabel="Change card"
            label="Change"
            onPress={onEnterCard}
            size="compact"
            variant="soft"
          />
        }
      />
      <CheckMarkCard
        onPress={() => setSaveCard(!saveCard)}
        role="checkbox"
        selected={saveCard}
        subtitle="Next time, pay with a 4-digit PIN."
        title="Save this card"
      />
    </Sheet>
  );
}
