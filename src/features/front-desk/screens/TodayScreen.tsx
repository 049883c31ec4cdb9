import { AdminScreen } from '@/components/layout';

export function TodayScreen() {
  return <AdminScreen title="Today" />;
}
