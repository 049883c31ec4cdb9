import { AdminScreen } from '@/components/layout';

export function OwnersScreen() {
  return <AdminScreen title="Owners" />;
}
