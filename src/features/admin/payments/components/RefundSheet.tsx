import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Notice, Text } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormatters } from '@/hooks/useFormatters';
import { type PaymentDetails, type Refund, zRefundInput } from '@/services/api';
import { decimalText } from '@/utils/validation';

import type { RefundRequest } from '../hooks/useRefund';

const refundFormSchema = zRefundInput
  .omit({ idempotencyKey: true })
  .extend({ amount: decimalText, reason: z.string().trim().pipe(zRefundInput.shape.reason) });

function describeRefundMethod({ method, methodLabel }: PaymentDetails): string {
  if (method === 'card') return `The money goes back to ${methodLabel}.`;
  if (method === 'cash') return 'Wagdesk records the refund, and you hand back the cash.';
  return 'Wagdesk records the refund, and you make it on your card terminal.';
}

/** Pads "20.5" to "20.50" when `referenceAmount` has two fraction digits. It never rounds. */
function padFraction(amount: string, referenceAmount: string): string {
  const [whole, fraction = ''] = amount.split('.');
  const paddedFraction = fraction.padEnd(referenceAmount.split('.')[1]?.length ?? 0, '0');
  return paddedFraction ? `${whole}.${paddedFraction}` : amount;
}

type RefundSheetProps = {
  payment: PaymentDetails;
  request: RefundRequest;
  onRefunded: (refund: Refund) => void;
  onClose: () => void;
};

export function RefundSheet({ payment, request, onRefunded, onClose }: RefundSheetProps) {
  const { formatMoney } = useFormatters();
  const { unconfirmedAttempt, sendRefund } = request;
  const form = useApiForm({
    schema: refundFormSchema,
    defaultValues: unconfirmedAttempt ?? { amount: payment.refundableAmount, reason: '' },
    onSubmit: sendRefund,
    onSuccess: onRefunded,
  });
  const { control } = form;
  const { data: amount } = decimalText.safeParse(useWatch({ control, name: 'amount' }));

  return (
    <FormSheet
      destructive
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !unconfirmedAttempt }}
      onClose={onClose}
      submitLabel={amount ? `Refund ${formatMoney(padFraction(amount, payment.amount))}` : 'Refund'}
      title={`Refund ${payment.ownerName}`}
    >
      {unconfirmedAttempt ? (
        <Notice
          announce
          message="Send it again to find out. It can't be refunded twice."
          title="We don't know yet if this refund went through"
          tone="warning"
        />
      ) : (
        <>
          <Text color="textMuted">{`${describeRefundMethod(payment)} This can't be undone.`}</Text>
          <TextField
            control={control}
            hint={`Refund all ${formatMoney(payment.refundableAmount)}, or enter a smaller amount.`}
            keyboardType="decimal-pad"
            label="Amount"
            maxLength={12}
            name="amount"
            onNext={() => form.setFocus('reason')}
            selectTextOnFocus
            suffix={payment.currency}
          />
          <TextField
            autoCapitalize="sentences"
            control={control}
            label="Reason"
            name="reason"
            placeholder="For your records only"
          />
        </>
      )}
    </FormSheet>
  );
}
