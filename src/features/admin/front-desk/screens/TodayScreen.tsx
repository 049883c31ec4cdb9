import { useQuery } from '@tanstack/react-query';

import { ErrorNotice, QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { SetupChecklist } from '@/features/admin/components/SetupChecklist';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useWallClock';
import { getDashboardOptions } from '@/services/api';
import { useIsOnline } from '@/stores/connectionStore';
import { formatDay } from '@/utils/dates';

import { BoardColumns } from '../components/BoardColumns';
import { BoardStats } from '../components/BoardStats';
import { StaffAlertNotice } from '../components/StaffAlertNotice';

/** The minutes late and the date change with no write, so no live update announces them. */
const REFETCH_INTERVAL_MS = 60_000;

export function TodayScreen() {
  const navigation = useStackNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const dashboardQuery = useQuery({ ...getDashboardOptions(), refetchInterval: REFETCH_INTERVAL_MS });

  return (
    <AdminScreen
      primaryAction={{
        label: 'Book appointment',
        icon: 'add',
        disabled: !isOnline,
        onPress: () => navigation.navigate('BookAppointment', {}),
      }}
      subtitle={formatDay(today)}
      title="Today"
    >
      <QueryContent query={dashboardQuery} skeletonCount={4}>
        {(dashboard) => (
          <>
            {isOnline && <ErrorNotice error={dashboardQuery.error} onRetry={dashboardQuery.refetch} />}
            {dashboard.alerts.map((alert) => (
              <StaffAlertNotice alert={alert} key={alert.id} />
            ))}
            <SetupChecklist />
            <BoardStats dashboard={dashboard} />
            <BoardColumns dashboard={dashboard} />
          </>
        )}
      </QueryContent>
    </AdminScreen>
  );
}
