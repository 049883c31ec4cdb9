import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { Pane, Panes } from '@/features/admin/catalog/components/Panes';
import { MissingRecordScreen } from '@/features/admin/components/MissingRecordScreen';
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
      <Panes>
        <Pane>
          <Section title="Badge">
            <BadgeCard staffId={staff.id} />
          </Section>
        </Pane>
        <Pane>
          <Section title="Profile">
            <ProfileCard onEdit={() => navigation.navigate('StaffEditor', { staff })} staff={staff} />
          </Section>
          <Section title="Employment">
            <EmploymentCard onDeleted={navigation.goBack} staff={staff} />
          </Section>
        </Pane>
      </Panes>
    </AdminScreen>
  );
}
