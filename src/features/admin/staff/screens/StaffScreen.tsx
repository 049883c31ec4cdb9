import { AdminScreen } from '@/components/layout';

export function StaffScreen() {
  return <AdminScreen title="Staff" />;
}
