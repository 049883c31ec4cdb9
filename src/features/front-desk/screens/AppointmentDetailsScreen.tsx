import type { StaticScreenProps } from '@react-navigation/native';

import { AdminScreen } from '@/components/layout';

export function AppointmentDetailsScreen(_props: StaticScreenProps<{ appointmentId: string }>) {
  return <AdminScreen title="AppointmentDetails" />;
}
