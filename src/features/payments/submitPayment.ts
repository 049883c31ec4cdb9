import { randomUUID } from 'expo-crypto';

import { createPayment, isRefusal, type Payment, type PaymentInput } from '@/services/api';
import { getSessionSignal } from '@/services/session';
import { useConnectionStore } from '@/stores/connectionStore';

export const RESEND_INTERVAL_MS = 2_000;

export type PaymentRequest = Omit<PaymentInput, 'idempotencyKey'>;

/** The part of a request that names the means of payment and authorizes it. */
export type Tender = Pick<PaymentInput, 'savedCardId' | 'newCard' | 'cardPin' | 'manualPayment'>;

/**
 * Makes one attempt to pay, and resolves once it has succeeded or failed. While the outcome is unknown, it
 * resends the same idempotency key, which the server never charges twice. The end of the session stops it.
 */
export async function submitPayment(request: PaymentRequest): Promise<Payment> {
  const body = { ...request, idempotencyKey: randomUUID() };
  const signal = getSessionSignal();
  // Offline, the API client refuses the first request before it leaves the device.
  const startedOffline = !useConnectionStore.getState().isOnline;

  while (true) {
    try {
      const { data: payment } = await createPayment({ body, signal });
      if (payment.status !== 'pending') return payment;
    } catch (error) {
      if (isRefusal(error) || startedOffline || signal.aborted) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, RESEND_INTERVAL_MS));
  }
}
