import { AdminScreen } from '@/components/layout';

export function RoomsScreen() {
  return <AdminScreen title="Rooms" />;
}
