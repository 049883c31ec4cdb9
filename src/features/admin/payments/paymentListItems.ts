import type { PaymentSummary } from '@/services/api';
import { getWallClock } from '@/utils/timeZones';

export type PaymentListItem =
  { type: 'day'; key: string; date: string } | { type: 'payment'; key: string; payment: PaymentSummary };

/**
 * Puts a heading before each day's `payments`, which are sorted by time. A payment is listed once,
 * although a newer one that arrives between two requests pushes it onto a second page.
 */
export function buildListItems(payments: PaymentSummary[], timeZone: string): PaymentListItem[] {
  const itemsByKey = new Map<string, PaymentListItem>();
  for (const payment of payments) {
    const { date } = getWallClock(payment.createdAt, timeZone);
    itemsByKey.set(date, { type: 'day', key: date, date });
    itemsByKey.set(payment.id, { type: 'payment', key: payment.id, payment });
  }
  return [...itemsByKey.values()];
}
