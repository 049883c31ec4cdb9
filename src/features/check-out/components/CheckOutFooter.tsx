import { useMutation } from '@tanstack/react-query';

import { AmountRow, Button, CallStaffButton, Column, ErrorNotice, Notice } from '@/components/common';
import { TaxRow } from '@/features/payments/components/TaxRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { checkOutVisit, type PaymentQuote } from '@/services/api';
import { useIsOnline } from '@/stores/connectionStore';
import { isZeroAmount } from '@/utils/money';

import { useVisitsQuote } from '../hooks/useVisitsQuote';
import { listVisitIds, type PetVisits } from '../petVisits';

/** The total of the selected pets. It leads to Payment, or closes their Visits if nothing is due. */
export function CheckOutFooter({ groups }: { groups: PetVisits[] }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { data: quote, error, isPlaceholderData, refetch } = useVisitsQuote(groups);
  const checkOut = useMutation({
    mutationFn: closeVisits,
    onSuccess: (_result, closedGroups) =>
      navigation.replace('CheckOutConfirmation', { petNames: closedGroups.map(({ pet }) => pet.name) }),
  });

  if (groups.length === 0) return <Notice message="Tap each pet who is going home." tone="primary" />;
  if (!quote) return <ErrorNotice error={error} onRetry={refetch} />;

  const isFree = isZeroAmount(quote.total);
  const openPayment = () => navigation.navigate('Payment', { purchase: { visitIds: listVisitIds(groups) } });
  return (
    <>
      <ErrorNotice error={checkOut.error} />
      {checkOut.isError && <CallStaffButton size="compact" topic="check_out" />}
      <QuoteTotals quote={quote} />
      <Button
        disabled={!isOnline}
        label={isFree ? 'Check out now' : 'Continue to payment'}
        loading={isPlaceholderData || checkOut.isPending}
        onPress={isFree ? () => checkOut.mutate(groups) : openPayment}
      />
    </>
  );
}

function QuoteTotals({ quote }: { quote: PaymentQuote }) {
  return (
    <Column aria-live="polite" gap="none">
      <TaxRow tax={quote.tax} />
      <AmountRow amount={quote.total} isTotal label="Total due" />
    </Column>
  );
}

async function closeVisits(groups: PetVisits[]): Promise<void> {
  for (const visitId of listVisitIds(groups)) await checkOutVisit({ path: { visit_id: visitId } });
}
