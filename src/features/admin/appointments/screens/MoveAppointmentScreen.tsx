import type { StaticScreenProps } from '@react-navigation/native';

import { AdminScreen } from '@/components/layout';

export function MoveAppointmentScreen(_props: StaticScreenProps<{ appointmentId: string }>) {
  return <AdminScreen title="MoveAppointment" />;
}
