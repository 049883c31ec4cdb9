import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Notice, Row } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { type PaymentDetails, type Refund, resendReceiptMutation } from '@/services/api';
import { useIsOnline } from '@/stores/connectionStore';
import { isZeroAmount } from '@/utils/money';

import { useRefund } from '../hooks/useRefund';

import { RefundSheet } from './RefundSheet';

/** The buttons of a succeeded payment, under the outcome of the one that was used last. */
export function PaymentActions({ payment }: { payment: PaymentDetails }) {
  const isOnline = useIsOnline();
  const refundRequest = useRefund(payment.id);
  const receipt = useMutation(resendReceiptMutation());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sentRefund, setSentRefund] = useState<Refund | null>(null);
  const currentRefund = payment.refunds.find(({ id }) => id === sentRefund?.id) ?? sentRefund;

  function resendReceipt() {
    setSentRefund(null);
    receipt.mutate({ path: { payment_id: payment.id } });
  }

  function openSheet() {
    receipt.reset();
    setSentRefund(null);
    setIsSheetOpen(true);
  }

  function handleRefunded(refund: Refund) {
    setIsSheetOpen(false);
    setSentRefund(refund);
  }

  return (
    <>
      {currentRefund && <RefundOutcome refund={currentRefund} />}
      {receipt.isSuccess && (
        <Notice message={`The receipt is on its way to ${payment.ownerEmail}.`} tone="success" />
      )}
      <ErrorNotice error={receipt.error} onRetry={resendReceipt} />
      <Row gap="sm" wrap>
        <Button
          disabled={!isOnline}
          icon="mail-outline"
          label="Resend receipt"
          loading={receipt.isPending}
          onPress={resendReceipt}
          size="compact"
          style={styles.button}
          variant="outline"
        />
        {!isZeroAmount(payment.refundableAmount) && (
          <Button
            disabled={!isOnline}
            icon="arrow-undo-outline"
            label="Refund"
            loading={refundRequest.isSending}
            onPress={openSheet}
            size="compact"
            style={styles.button}
            variant="destructiveSoft"
          />
        )}
      </Row>
      {isSheetOpen && (
        <RefundSheet
          onClose={() => setIsSheetOpen(false)}
          onRefunded={handleRefunded}
          payment={payment}
          request={refundRequest}
        />
      )}
    </>
  );
}

function RefundOutcome({ refund }: { refund: Refund }) {
  const amount = useFormatters().formatMoney(refund.amount);
  switch (refund.status) {
    case 'succeeded':
      return <Notice message={`Refunded ${amount}.`} tone="success" />;
    case 'pending':
      return (
        <Notice
          announce
          message={`The refund of ${amount} is processing. There's no need to send it again.`}
          tone="warning"
        />
      );
    case 'failed':
      return (
        <Notice message={`The refund of ${amount} didn't go through. You can try again.`} tone="error" />
      );
  }
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
