import { formatClockTime, formatDate } from '@/utils/dates';
import { formatAmount, trimZeroFraction } from '@/utils/money';
import { getWallClock } from '@/utils/timeZones';

import { useLocation } from './useLocation';

type Formatters = {
  /** "$75.00" */
  formatMoney: (amount: string) => string;
  /** "$75", or "$19.99" */
  formatShortMoney: (amount: string) => string;
  /** "2:30 PM" */
  formatTime: (instant: string | number) => string;
  /** "Mar 4, 2027, 2:30 PM" */
  formatDateTime: (instant: string | number) => string;
};

/** Returns formatters for the location's currency and time zone. */
export function useFormatters(): Formatters {
  const { currency, timezone } = useLocation();
  return {
    formatMoney: (amount) => formatAmount(amount, currency),
    formatShortMoney: (amount) => formatAmount(trimZeroFraction(amount), currency),
    formatTime: (instant) => formatClockTime(getWallClock(instant, timezone).time),
    formatDateTime: (instant) => {
      const { date, time } = getWallClock(instant, timezone);
      return `${formatDate(date)}, ${formatClockTime(time)}`;
    },
  };
}
