import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Button, Column, Notice, QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getPaymentOptions, type PaymentDetails } from '@/services/api';
import { isZeroAmount } from '@/utils/money';

import { PaidItems } from '../components/PaidItems';
import { PaymentActions } from '../components/PaymentActions';
import { PaymentOverview } from '../components/PaymentOverview';
import { RefundHistory } from '../components/RefundHistory';

const PENDING_POLL_INTERVAL_MS = 5_000;

function isAwaitingGateway(payment: PaymentDetails): boolean {
  return [payment, ...payment.refunds].some(({ status }) => status === 'pending');
}

export function PaymentDetailsScreen({ route }: StaticScreenProps<{ paymentId: string }>) {
  const paymentQuery = useQuery({
    ...getPaymentOptions({ path: { payment_id: route.params.paymentId } }),
    refetchInterval: ({ state }) =>
      state.data && isAwaitingGateway(state.data) ? PENDING_POLL_INTERVAL_MS : false,
  });
  const { data } = paymentQuery;

  return (
    <AdminScreen
      footer={data?.status === 'succeeded' && <PaymentActions payment={data} />}
      subtitle={data?.receiptNumber}
      title="Payment"
      width="form"
    >
      <QueryContent query={paymentQuery}>{(payment) => <PaymentSections payment={payment} />}</QueryContent>
    </AdminScreen>
  );
}

function PaymentSections({ payment }: { payment: PaymentDetails }) {
  const navigation = useStackNavigation();
  const openOwner = () => navigation.navigate('OwnerDetails', { ownerId: payment.ownerId });

  return (
    <Column gap="lg">
      {payment.failureMessage ? (
        <Notice announce={false} message={`${payment.failureMessage} Nothing was charged.`} tone="error" />
      ) : null}
      {payment.status === 'pending' && (
        <Notice
          message="We're waiting for the card provider's answer. This page updates by itself."
          tone="warning"
        />
      )}
      {payment.purpose === 'membership' && !isZeroAmount(payment.refundedAmount) && (
        <Notice
          action={
            <Button
              accessibilityLabel="Open the owner's page"
              label="Open"
              onPress={openOwner}
              size="compact"
              variant="outline"
            />
          }
          message="A refund doesn't end a membership. You can cancel it on the owner's page."
          tone="warning"
        />
      )}
      <PaymentOverview onOpenOwner={openOwner} payment={payment} />
      <RefundHistory refunds={payment.refunds} />
      <PaidItems payment={payment} />
    </Column>
  );
}
