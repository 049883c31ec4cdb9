import { formatCount } from '@/utils/text';

import type { ClockAction } from './clockEvents';

export const clockActionLabels: Record<ClockAction, string> = { in: 'Clock In', out: 'Clock Out' };

export const clockEventNames: Record<ClockAction, string> = { in: 'Clock-in', out: 'Clock-out' };

export function formatQueuedCount(eventCount: number): string {
  return `${formatCount(eventCount, 'saved time')} waiting to be sent`;
}
