import type { PaymentDetails, Refund } from '@/services/api';

import { testOwner } from './fixtures';

export function buildPaymentDetails(overrides: Partial<PaymentDetails> = {}): PaymentDetails {
  return {
    id: 'payment-1',
    ownerId: testOwner.id,
    ownerName: 'Sam Keller',
    ownerEmail: 'sam@example.com',
    receiptNumber: 'R-0000ABCD',
    status: 'succeeded',
    failureMessage: null,
    purpose: 'checkout',
    method: 'card',
    methodLabel: 'Visa •••• 4242',
    providerIntentId: 'intent-1',
    lastFour: '4242',
    confirmedBy: null,
    lineItems: [],
    subtotal: '75.00',
    tax: '0.00',
    tip: '0.00',
    amount: '75.00',
    currency: 'USD',
    refundedAmount: '0.00',
    refundableAmount: '75.00',
    refunds: [],
    createdAt: '2027-01-11T14:30:00+00:00',
    ...overrides,
  };
}

export function buildRefund(overrides: Partial<Refund> = {}): Refund {
  return {
    id: 'refund-1',
    paymentId: 'payment-1',
    status: 'succeeded',
    amount: '20.00',
    reason: 'Late',
    createdAt: '2027-01-11T15:00:00+00:00',
    ...overrides,
  };
}
