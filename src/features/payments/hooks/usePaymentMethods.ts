import { useQuery } from '@tanstack/react-query';

import { useOwner } from '@/hooks/useOwner';
import { type CardSummary, getCardEntryOptions, listSavedCardsOptions, type SavedCard } from '@/services/api';

export type EnteredCard = CardSummary & { cardEntryId: string };

export type PaymentMethod =
  | { kind: 'savedCard'; id: string; card: SavedCard }
  | { kind: 'newCard'; id: 'newCard'; card: EnteredCard | undefined }
  | { kind: 'desk'; id: 'desk' };

type PaymentMethods = {
  /** In order of preference. It is empty while the saved cards are loading. */
  methods: PaymentMethod[];
  haveSavedCardsFailed: boolean;
  refetchSavedCards: () => void;
};

export function usePaymentMethods(cardsOffered: boolean, cardEntryId: string | undefined): PaymentMethods {
  const owner = useOwner();
  const savedCardsQuery = useQuery({
    ...listSavedCardsOptions({ path: { owner_id: owner.id } }),
    enabled: cardsOffered,
  });
  const enteredCard = useEnteredCard(cardEntryId);

  function listMethods(): PaymentMethod[] {
    const deskMethod: PaymentMethod = { kind: 'desk', id: 'desk' };
    if (!cardsOffered) return [deskMethod];
    if (!savedCardsQuery.isFetched) return [];
    const savedCards = savedCardsQuery.data ?? [];
    return [
      ...savedCards.map((card): PaymentMethod => ({ kind: 'savedCard', id: card.id, card })),
      { kind: 'newCard', id: 'newCard', card: enteredCard },
      deskMethod,
    ];
  }

  return {
    methods: listMethods(),
    haveSavedCardsFailed: savedCardsQuery.isLoadingError,
    refetchSavedCards: () => void savedCardsQuery.refetch(),
  };
}

/** Returns the entry's card while it can be charged. The server expires an entry at its first charge. */
function useEnteredCard(cardEntryId: string | undefined): EnteredCard | undefined {
  const { data: entry } = useQuery({
    ...getCardEntryOptions({ path: { card_entry_id: cardEntryId ?? '' } }),
    enabled: cardEntryId !== undefined,
  });
  return entry?.status === 'completed' && entry.card ? { ...entry.card, cardEntryId: entry.id } : undefined;
}
