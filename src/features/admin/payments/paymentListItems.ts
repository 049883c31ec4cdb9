import type { PaymentSummary } from '@/services/api';
import { getWallClock } from '@/utils/timeZones';

export type PaymentListItem =
  { type: 'day'; key: string; date: string } | { type: 'payment'; key: string; payment: PaymentSummary };

/** Puts a heading before each day's `payments`, which are sorted by time. */
export function buildListItems(payments: PaymentSummary[], timeZone: string): PaymentListItem[] {
  const items: PaymentListItem[] = [];
  let previousDate: string | undefined;
  for (const payment of payments) {
    const { date } = getWallClock(payment.createdAt, timeZone);
    if (date !== previousDate) items.push({ type: 'day', key: date, date });
    items.push({ type: 'payment', key: payment.id, payment });
    previousDate = date;
  }
  return items;
}
