import { AdminScreen } from '@/components/layout';

export function ServicesScreen() {
  return <AdminScreen title="Services" />;
}
