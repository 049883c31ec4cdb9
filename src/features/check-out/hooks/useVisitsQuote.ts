import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getQuoteOptions } from '@/features/payments/quotes';
import type { PaymentQuote } from '@/services/api';

import { listVisitIds, type PetVisits } from '../petVisits';

/** When `groups` changes, the previous quote stays as placeholder data until the new one arrives. */
export function useVisitsQuote(groups: PetVisits[]): UseQueryResult<PaymentQuote> {
  return useQuery({
    ...getQuoteOptions({ visitIds: listVisitIds(groups) }),
    enabled: groups.length > 0,
    placeholderData: keepPreviousData,
  });
}
