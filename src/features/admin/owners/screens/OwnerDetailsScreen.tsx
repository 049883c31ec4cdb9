import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { ChangeHistory } from '@/features/admin/components/ChangeHistory';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import { useLocation } from '@/hooks/useLocation';
import { getOwnerDetailsOptions } from '@/services/api';
import { formatDate } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

import { OwnerContactSection } from '../components/OwnerContactSection';
import { OwnerMembershipsSection } from '../components/OwnerMembershipsSection';
import { OwnerPaymentsSection } from '../components/OwnerPaymentsSection';
import { OwnerPetsSection } from '../components/OwnerPetsSection';
import { UpcomingAppointmentsSection } from '../components/UpcomingAppointmentsSection';
import { VisitHistorySection } from '../components/VisitHistorySection';

export function OwnerDetailsScreen({ route }: StaticScreenProps<{ ownerId: string }>) {
  const { timezone } = useLocation();
  const isManager = useIsManager();
  const ownerQuery = useQuery(getOwnerDetailsOptions({ path: { owner_id: route.params.ownerId } }));
  const createdAt = ownerQuery.data?.createdAt;

  return (
    <AdminScreen
      subtitle={createdAt && `Customer since ${formatDate(getWallClock(createdAt, timezone).date)}`}
      title={ownerQuery.data?.fullName ?? 'Owner'}
    >
      <QueryContent query={ownerQuery}>
        {(owner) => (
          <SplitColumns
            left={
              <>
                <OwnerContactSection owner={owner} />
                <OwnerPetsSection owner={owner} />
              </>
            }
            right={
              <>
                <UpcomingAppointmentsSection owner={owner} />
                <OwnerMembershipsSection memberships={owner.memberships} />
                <VisitHistorySection ownerId={owner.id} />
                {isManager && <OwnerPaymentsSection ownerId={owner.id} />}
                <ChangeHistory entries={owner.changes} />
              </>
            }
            wideOnly
          />
        )}
      </QueryContent>
    </AdminScreen>
  );
}
