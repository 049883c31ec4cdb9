import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { isRefusal, type Refund, type RefundInput, refundPayment } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

type RefundValues = Required<Omit<RefundInput, 'idempotencyKey'>>;

export type RefundRequest = {
  /** An attempt that got no answer, so the server may or may not have made it. */
  unconfirmedAttempt: RefundValues | null;
  isSending: boolean;
  /** Resends `unconfirmedAttempt` unchanged if there is one, and otherwise sends `values` with a new key. */
  sendRefund: (values: RefundValues) => Promise<Refund>;
};

export function useRefund(paymentId: string): RefundRequest {
  const [unconfirmedAttempt, setUnconfirmedAttempt] = useState<Required<RefundInput> | null>(null);
  const mutation = useMutation({
    mutationFn: (body: Required<RefundInput>) => refundPayment({ path: { payment_id: paymentId }, body }),
    onSettled: (_response, error, body) => setUnconfirmedAttempt(error && !isRefusal(error) ? body : null),
  });

  async function sendRefund(values: RefundValues): Promise<Refund> {
    const { data } = await mutation.mutateAsync(
      unconfirmedAttempt ?? { ...values, idempotencyKey: randomUUID() },
    );
    await waitForRefetch();
    return data;
  }

  return { unconfirmedAttempt, isSending: mutation.isPending, sendRefund };
}
