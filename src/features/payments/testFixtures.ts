import type { CardEntry, LineItem, Payment, PaymentQuote } from '@/services/api';

export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    kind: 'service',
    description: 'Full groom',
    amount: '75.00',
    petId: 'pet-1',
    petName: 'Biscuit',
    visitId: 'visit-1',
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<PaymentQuote> = {}): PaymentQuote {
  const total = overrides.total ?? '75.00';
  return {
    lineItems: [buildLineItem()],
    subtotal: total,
    tax: '0.00',
    total,
    tip: '0.00',
    totalWithTip: total,
    cardsOffered: true,
    tipsOffered: true,
    tipRecipientNames: ['Dana'],
    tipOptions: [
      { percent: 15, tip: '11.25', totalWithTip: '86.25' },
      { percent: 20, tip: '15.00', totalWithTip: '90.00' },
    ],
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    ownerId: 'owner-1',
    receiptNumber: 'R-1A2B3C4D',
    status: 'succeeded',
    failureMessage: null,
    purpose: 'checkout',
    method: 'card',
    methodLabel: 'Visa •••• 4242',
    providerIntentId: 'charge-1',
    lastFour: '4242',
    subtotal: '75.00',
    tax: '0.00',
    tip: '0.00',
    amount: '75.00',
    currency: 'USD',
    createdAt: '2027-01-11T15:00:00+00:00',
    ...overrides,
  };
}

export function buildCardEntry(overrides: Partial<CardEntry> = {}): CardEntry {
  return {
    id: 'entry-1',
    url: '/card-pages/1',
    status: 'pending',
    card: null,
    expiresAt: '2027-01-11T15:15:00+00:00',
    ...overrides,
  };
}
