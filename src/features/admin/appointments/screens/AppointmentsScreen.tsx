import { AdminScreen } from '@/components/layout';

export function AppointmentsScreen() {
  return <AdminScreen title="Appointments" />;
}
