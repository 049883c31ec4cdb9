import { useQuery } from '@tanstack/react-query';

import { AdminScreen } from '@/components/layout';
import { CardGrid, GridCard } from '@/features/admin/components/CardGrid';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listStaffOptions } from '@/services/api';

import { StaffSummary } from '../components/StaffSummary';

export function StaffScreen() {
  const navigation = useStackNavigation();
  const staffQuery = useQuery(listStaffOptions());
  return (
    <AdminScreen
      primaryAction={{
        icon: 'add',
        label: 'Add staff member',
        onPress: () => navigation.navigate('StaffEditor', {}),
      }}
      subtitle="Skills, PINs and badges"
      title="Staff"
    >
      <CardGrid
        emptyMessage="Add your team. Each person gets a PIN and a badge to clock in with."
        emptyTitle="No staff yet"
        query={staffQuery}
        renderCard={(staff) => (
          <GridCard onPress={() => navigation.navigate('StaffDetails', { staffId: staff.id })}>
            <StaffSummary staff={staff} />
          </GridCard>
        )}
      />
    </AdminScreen>
  );
}
