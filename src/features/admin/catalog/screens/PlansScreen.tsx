import { AdminScreen } from '@/components/layout';

export function PlansScreen() {
  return <AdminScreen title="Plans" />;
}
