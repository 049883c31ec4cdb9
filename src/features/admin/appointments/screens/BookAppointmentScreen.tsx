import type { StaticScreenProps } from '@react-navigation/native';

import { AdminScreen } from '@/components/layout';

export function BookAppointmentScreen(_props: StaticScreenProps<{ ownerId?: string; date?: string }>) {
  return <AdminScreen title="BookAppointment" />;
}
