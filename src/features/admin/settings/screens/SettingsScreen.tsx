import { AdminScreen } from '@/components/layout';

export function SettingsScreen() {
  return <AdminScreen title="Settings" />;
}
