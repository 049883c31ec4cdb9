import { useMutation } from '@tanstack/react-query';

import type { ButtonProps } from '@/components/common';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type BoardCardDetails, checkInAtDesk, markVisitReady, unmarkVisitReady } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

type PrimaryCardAction = { button: ButtonProps | undefined; error: unknown };

/** Returns the button for the next step of an appointment or visit, and the failure of its last request. */
export function usePrimaryCardAction(details: BoardCardDetails | undefined): PrimaryCardAction {
  const navigation = useStackNavigation();
  const { isToday } = useScheduleFormatters();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSettled: waitForRefetch,
  });

  function getButton({ appointment, visit, owner }: BoardCardDetails): ButtonProps | undefined {
    if (visit?.status === 'open') {
      const path = { visit_id: visit.id };
      const markReady = () => mutate(() => markVisitReady({ path }));
      const unmarkReady = () => mutate(() => unmarkVisitReady({ path }));
      return visit.readyAt
        ? { label: 'Not ready yet', icon: 'arrow-undo', variant: 'outline', onPress: unmarkReady }
        : { label: 'Mark ready', icon: 'checkmark-circle', onPress: markReady };
    }
    if (appointment?.status === 'scheduled') {
      const checkIn = () => mutate(() => checkInAtDesk({ path: { appointment_id: appointment.id } }));
      return isToday(appointment.start) ? { label: 'Check in', icon: 'log-in', onPress: checkIn } : undefined;
    }
    if (appointment?.status === 'no_show') {
      const openMove = () => navigation.navigate('MoveAppointment', { appointmentId: appointment.id });
      return { label: 'Rebook', icon: 'calendar', onPress: openMove };
    }
    const openBooking = () => navigation.navigate('BookAppointment', { ownerId: owner.id });
    return { label: 'Book again', icon: 'add', onPress: openBooking };
  }

  const button = details && getButton(details);
  return { button: button && { ...button, loading: isPending }, error };
}
