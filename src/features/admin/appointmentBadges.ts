import type { BadgeProps } from '@/components/common';
import type { Appointment } from '@/services/api';

export const appointmentBadges = {
  scheduled: { label: 'Booked', tone: 'primary', icon: 'calendar' },
  checked_in: { label: 'Here now', tone: 'success', icon: 'paw' },
  checked_out: { label: 'Checked out', tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  no_show: { label: 'No-show', tone: 'error', icon: 'alert-circle' },
} as const satisfies Record<Appointment['status'], BadgeProps>;
