import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { MissingRecordScreen } from '@/features/admin/components/MissingRecordScreen';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listStaffOptions } from '@/services/api';

import { BadgeCard } from '../components/BadgeCard';
import { EmploymentCard } from '../components/EmploymentCard';
import { ProfileCard } from '../components/ProfileCard';

export function StaffDetailsScreen({ route }: StaticScreenProps<{ staffId: string }>) {
  const navigation = useStackNavigation();
  const staffQuery = useQuery(listStaffOptions());
  const staff = staffQuery.data?.find(({ id }) => id === route.params.staffId);
  if (!staff) return <MissingRecordScreen query={staffQuery} title="Staff member" />;

  return (
    <AdminScreen title={staff.name}>
      <SplitColumns
        left={
          <Section title="Badge">
            <BadgeCard staffId={staff.id} />
          </Section>
        }
        right={
          <>
            <Section title="Profile">
              <ProfileCard onEdit={() => navigation.navigate('StaffEditor', { staff })} staff={staff} />
            </Section>
            <Section title="Employment">
              <EmploymentCard onDeleted={navigation.goBack} staff={staff} />
            </Section>
          </>
        }
      />
    </AdminScreen>
  );
}
