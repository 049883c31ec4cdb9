import { useMutation } from '@tanstack/react-query';

import { getApiError, type Payment } from '@/services/api';
import { queryClient } from '@/services/queryClient';

import { type PaymentRequest, submitPayment } from '../submitPayment';

const MUTATION_KEY = ['submitPayment'];
const CREDENTIAL_ERROR_CODES = ['invalid_credentials', 'locked', 'badge_not_recognized'];

type PaymentCallbacks = { onSuccess: (payment: Payment) => void; onFailure: () => void };

export type PaymentAttempt = {
  /** Rejects only for a refused PIN or badge, which the sheet that took it shows. */
  start: (request: PaymentRequest) => Promise<void>;
  startedAt: number;
  isProcessing: boolean;
  failedPayment: Payment | undefined;
  /** Why the latest attempt created no payment. */
  error: unknown;
};

function isCredentialError(error: unknown): boolean {
  return CREDENTIAL_ERROR_CODES.includes(getApiError(error).code);
}

export function usePaymentAttempt({ onSuccess, onFailure }: PaymentCallbacks): PaymentAttempt {
  const mutation = useMutation({ mutationKey: MUTATION_KEY, mutationFn: submitPayment });

  async function start(request: PaymentRequest): Promise<void> {
    // A second tap can arrive before `isProcessing` has been rendered.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY })) return;
    try {
      const payment = await mutation.mutateAsync(request);
      if (payment.status === 'succeeded') onSuccess(payment);
      else onFailure();
    } catch (error) {
      if (isCredentialError(error)) throw error;
      onFailure();
    }
  }

  return {
    start,
    startedAt: mutation.submittedAt,
    isProcessing: mutation.isPending,
    failedPayment: mutation.data?.status === 'failed' ? mutation.data : undefined,
    error: isCredentialError(mutation.error) ? null : mutation.error,
  };
}
