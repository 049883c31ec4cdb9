import type { BadgeProps, IconName } from '@/components/common';
import type { Tone } from '@/constants';
import type { PaymentSummary } from '@/services/api';
import { isZeroAmount } from '@/utils/money';

export const paymentMethods = {
  card: { label: 'Kiosk card', icon: 'card', tone: 'primary' },
  cash: { label: 'Cash', icon: 'cash', tone: 'warning' },
  terminal: { label: 'Card terminal', icon: 'calculator', tone: 'purple' },
} satisfies Record<PaymentSummary['method'], { label: string; icon: IconName; tone: Tone }>;

export const purposeLabels = { checkout: 'Check-out', membership: 'Membership' } satisfies Record<
  PaymentSummary['purpose'],
  string
>;

/** Returns undefined for a payment that succeeded and has no refund. */
export function getPaymentBadge({ status, amount, refundedAmount }: PaymentSummary): BadgeProps | undefined {
  if (status === 'pending') return { label: 'Processing', tone: 'warning' };
  if (status === 'failed') return { label: 'Failed', tone: 'error' };
  if (isZeroAmount(refundedAmount)) return undefined;
  return { label: Number(refundedAmount) === Number(amount) ? 'Refunded' : 'Partly refunded', tone: 'pink' };
}
