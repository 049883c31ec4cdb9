import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';

import { Button, CallStaffButton, Notice, Skeleton } from '@/components/common';
import { StepScreen } from '@/components/layout';
import type { Payment, PaymentQuote } from '@/services/api';

import { usePaymentAttempt } from '../hooks/usePaymentAttempt';
import { type PaymentMethod, usePaymentMethods } from '../hooks/usePaymentMethods';
import { getPaymentStep } from '../paymentStep';
import type { Purchase } from '../quotes';
import type { TipAmounts } from '../tips';

import { PaymentFailureNotice } from './PaymentFailureNotice';
import { PaymentFooter } from './PaymentFooter';
import { PaymentMethodList } from './PaymentMethodList';
import { ProcessingOverlay } from './ProcessingOverlay';
import { TenderSheet } from './TenderSheet';

export const PAYMENT_TITLE = 'How would you like to pay?';

type PaymentFormProps = PropsWithChildren<{
  purchase: Purchase;
  quote: PaymentQuote;
  amounts: TipAmounts;
  cardEntryId: string | undefined;
  onEnterCard: () => void;
  onPaid: (payment: Payment) => void;
}>;

/** The whole step from choosing a method to a succeeded payment. `children` go above the methods. */
export function PaymentForm({
  purchase,
  quote,
  amounts,
  cardEntryId,
  onEnterCard,
  onPaid,
  children,
}: PaymentFormProps) {
  const isFocused = useIsFocused();
  const { methods, haveSavedCardsFailed, refetchSavedCards } = usePaymentMethods(
    quote.cardsOffered,
    cardEntryId,
  );
  const [selectedMethodId, setSelectedMethodId] = useState<string>();
  const [sheetMethodId, setSheetMethodId] = useState<string>();
  const closeSheet = () => setSheetMethodId(undefined);
  const attempt = usePaymentAttempt({ onSuccess: onPaid, onFailure: closeSheet });
  const selectedMethod = methods.find(({ id }) => id === selectedMethodId) ?? methods[0];
  const sheetMethod = methods.find(({ id }) => id === sheetMethodId);

  function confirmMethod(method: PaymentMethod) {
    setSheetMethodId(method.id);
    if (method.kind === 'newCard' && !method.card) onEnterCard();
  }

  const footer = selectedMethod && (
    <PaymentFooter amounts={amounts} method={selectedMethod} onConfirm={confirmMethod} total={quote.total} />
  );
  return (
    <>
      {/* The key scrolls back to the top at each attempt, where its failure is shown. */}
      <StepScreen
        footer={footer}
        isNavigationLocked={attempt.isProcessing}
        key={attempt.startedAt}
        step={getPaymentStep()}
        title={PAYMENT_TITLE}
      >
        <PaymentFailureNotice error={attempt.error} failedPayment={attempt.failedPayment} />
        {children}
        {haveSavedCardsFailed && (
          <Notice
            action={<Button label="Retry" onPress={refetchSavedCards} size="compact" variant="outline" />}
            message="We couldn't load your saved cards."
            tone="warning"
          />
        )}
        {selectedMethod ? (
          <PaymentMethodList
            methods={methods}
            onSelect={setSelectedMethodId}
            selectedMethod={selectedMethod}
          />
        ) : (
          <Skeleton />
        )}
        {attempt.failedPayment || attempt.error ? <CallStaffButton size="compact" topic="payment" /> : null}
      </StepScreen>
      {sheetMethod && isFocused && (
        <TenderSheet
          amount={amounts.totalWithTip}
          method={sheetMethod}
          onClose={closeSheet}
          onEnterCard={onEnterCard}
          onSubmit={(tender) =>
            attempt.start({ ...purchase, ...tender, expectedTotal: quote.total, tip: amounts.tip })
          }
        />
      )}
      {attempt.isProcessing && <ProcessingOverlay />}
    </>
  );
}
