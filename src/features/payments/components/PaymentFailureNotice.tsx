import { ErrorNotice, Notice } from '@/components/common';
import { getApiError } from '@/services/api';

import type { PaymentAttempt } from '../hooks/usePaymentAttempt';

/** Refusals that need the owner's attention although nothing has gone wrong. */
const WARNING_CODES = ['total_changed', 'payment_in_progress'];

export function PaymentFailureNotice({
  failedPayment,
  error,
}: Pick<PaymentAttempt, 'failedPayment' | 'error'>) {
  if (failedPayment) {
    return (
      <Notice
        message="You weren't charged. Try another card."
        title={failedPayment.failureMessage ?? undefined}
        tone="error"
      />
    );
  }
  const { code, message } = getApiError(error);
  if (WARNING_CODES.includes(code)) return <Notice announce message={message} tone="warning" />;
  return <ErrorNotice error={error} />;
}
