import type { UseQueryOptions } from '@tanstack/react-query';

import { type PaymentQuote, type PaymentQuoteInput, quotePayment } from '@/services/api';

/** What one payment covers: Visits, or one plan for some pets. */
export type Purchase =
  Required<Pick<PaymentQuoteInput, 'visitIds'>> | Required<Pick<PaymentQuoteInput, 'planId' | 'petIds'>>;

/** A quote is read with POST, for which the generated client has no query options. */
export function getQuoteOptions(body: PaymentQuoteInput): UseQueryOptions<PaymentQuote> {
  return {
    queryKey: ['quotePayment', body],
    queryFn: async ({ signal }) => (await quotePayment({ body, signal })).data,
  };
}
