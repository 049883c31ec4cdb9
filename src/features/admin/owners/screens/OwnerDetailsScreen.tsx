import type { StaticScreenProps } from '@react-navigation/native';

import { AdminScreen } from '@/components/layout';

export function OwnerDetailsScreen(_props: StaticScreenProps<{ ownerId: string }>) {
  return <AdminScreen title="OwnerDetails" />;
}
