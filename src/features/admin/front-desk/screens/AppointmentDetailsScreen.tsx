import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getAppointmentCardDetailsOptions } from '@/services/api';

import { CardDetails } from '../components/CardDetails';

export function AppointmentDetailsScreen({ route }: StaticScreenProps<{ appointmentId: string }>) {
  const path = { appointment_id: route.params.appointmentId };
  const detailsQuery = useQuery(getAppointmentCardDetailsOptions({ path }));
  return <CardDetails query={detailsQuery} title="Appointment" />;
}
