import type { PaymentMethod } from '../hooks/usePaymentMethods';

import { DeskPaymentSheet } from './DeskPaymentSheet';
import { NewCardSheet } from './NewCardSheet';
import { SavedCardSheet } from './SavedCardSheet';
import type { TenderSheetProps } from './types';

type MethodProps = { method: PaymentMethod; onEnterCard: () => void };

/** Takes what `method` needs to authorize a payment. A new card has no sheet until it has been entered. */
export function TenderSheet({ method, onEnterCard, ...sheetProps }: TenderSheetProps & MethodProps) {
  if (method.kind === 'desk') return <DeskPaymentSheet {...sheetProps} />;
  if (method.kind === 'savedCard') return <SavedCardSheet card={method.card} {...sheetProps} />;
  return method.card ? <NewCardSheet card={method.card} onEnterCard={onEnterCard} {...sheetProps} /> : null;
}
