import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import { useToday } from '@/hooks/useWallClock';
import { formatDay } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

type ScheduleFormatters = {
  isToday: (instant: string) => boolean;
  /** "Today", or "Saturday, January 9" */
  formatRelativeDay: (instant: string) => string;
  /** "2:30 PM" today, and with the date on any other day. */
  formatRelativeTime: (instant: string) => string;
  /** "2:30 PM – 3:30 PM" */
  formatTimeRange: (start: string, end: string) => string;
};

export function useScheduleFormatters(): ScheduleFormatters {
  const { timezone } = useLocation();
  const { formatTime, formatDateTime } = useFormatters();
  const today = useToday();
  const getDate = (instant: string) => getWallClock(instant, timezone).date;
  const isToday = (instant: string) => getDate(instant) === today;
  return {
    isToday,
    formatRelativeDay: (instant) => (isToday(instant) ? 'Today' : formatDay(getDate(instant))),
    formatRelativeTime: (instant) => (isToday(instant) ? formatTime(instant) : formatDateTime(instant)),
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
  };
}
