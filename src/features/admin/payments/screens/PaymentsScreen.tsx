import { AdminScreen } from '@/components/layout';

export function PaymentsScreen() {
  return <AdminScreen title="Payments" />;
}
