import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/common';
import { ConfirmSheet } from '@/components/modal';
import { useOwner } from '@/hooks/useOwner';
import { removeSavedCardMutation, type SavedCard } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

import { formatCard } from '../paymentText';

export function RemoveCardButton({ card, label }: { card: SavedCard; label: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={label} onPress={() => setIsConfirming(true)} size="compact" variant="link" />
      {isConfirming && <RemoveCardSheet card={card} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function RemoveCardSheet({ card, onClose }: { card: SavedCard; onClose: () => void }) {
  const owner = useOwner();
  const removal = useMutation(removeSavedCardMutation());

  function removeCard() {
    removal.mutate(
      { path: { owner_id: owner.id, card_id: card.id } },
      { onSuccess: () => waitForRefetch().then(onClose) },
    );
  }

  return (
    <ConfirmSheet
      cancelLabel="Keep card"
      confirmLabel="Remove card"
      error={removal.error}
      loading={removal.isPending || removal.isSuccess}
      message="To use it again, enter it as a new card. You can then save it with a new PIN."
      onClose={onClose}
      onConfirm={removeCard}
      title={`Remove ${formatCard(card)}?`}
    />
  );
}
