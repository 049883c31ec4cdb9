import type { BadgeProps } from '@/components/common';
import type { Appointment, BoardCardDetails } from '@/services/api';

export const statusBadges = {
  scheduled: { label: 'Booked', tone: 'primary', icon: 'calendar' },
  checked_in: { label: 'Here now', tone: 'success', icon: 'paw' },
  checked_out: { label: 'Checked out', tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  no_show: { label: 'No-show', tone: 'error', icon: 'alert-circle' },
} as const satisfies Record<Appointment['status'], BadgeProps>;

const READY_BADGE: BadgeProps = { label: 'Ready for pick-up', tone: 'success', icon: 'checkmark-circle' };

export function getStatusBadge({ appointment, visit }: BoardCardDetails): BadgeProps {
  if (visit?.status === 'closed') return statusBadges.checked_out;
  if (visit?.readyAt) return READY_BADGE;
  return statusBadges[appointment?.status ?? 'checked_in'];
}
