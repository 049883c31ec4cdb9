import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QueryFallbackStep } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Payment, PaymentQuote } from '@/services/api';

import { PAYMENT_TITLE, PaymentForm } from '../components/PaymentForm';
import { PlanOrderSummary } from '../components/PlanOrderSummary';
import { TipPicker } from '../components/TipPicker';
import { getPaymentStep } from '../paymentStep';
import { getQuoteOptions, type Purchase } from '../quotes';
import { getTipAmounts, type TipChoice } from '../tips';

type PaymentParams = {
  purchase: Purchase;
  /** Set by the card page once a new card has been entered. */
  cardEntryId?: string;
};

export function PaymentScreen({ route }: StaticScreenProps<PaymentParams>) {
  const { purchase, cardEntryId } = route.params;
  const navigation = useStackNavigation();
  const [tipChoice, setTipChoice] = useState<TipChoice>({});
  const quoteQuery = useQuery(getQuoteOptions({ ...purchase, tip: tipChoice.customAmount }));
  const quote = quoteQuery.data;

  function openConfirmation(payment: Payment, { lineItems }: PaymentQuote) {
    if ('planId' in purchase) {
      navigation.replace('MembershipConfirmation', { ...purchase, payment });
    } else {
      const petNamesById = new Map(lineItems.map(({ petId, petName }) => [petId, petName]));
      navigation.replace('CheckOutConfirmation', { petNames: [...petNamesById.values()], payment });
    }
  }

  if (!quote) {
    return (
      <QueryFallbackStep query={quoteQuery} step={getPaymentStep()} title={PAYMENT_TITLE} topic="payment" />
    );
  }
  return (
    <PaymentForm
      amounts={getTipAmounts(quote, tipChoice)}
      cardEntryId={cardEntryId}
      onEnterCard={() => navigation.navigate('CardEntry', { purchase })}
      onPaid={(payment) => openConfirmation(payment, quote)}
      purchase={purchase}
      quote={quote}
    >
      {'planId' in purchase && <PlanOrderSummary quote={quote} />}
      {quote.tipsOffered && (
        <TipPicker choice={tipChoice} onChange={setTipChoice} purchase={purchase} quote={quote} />
      )}
    </PaymentForm>
  );
}
