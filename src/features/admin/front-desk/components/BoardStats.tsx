import { Row, StatCard } from '@/components/common';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Dashboard } from '@/services/api';

export function BoardStats({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const { formatMoney } = useFormatters();
  const getManagerLink = (screen: 'Staff' | 'Payments' | 'Timesheet') =>
    isManager ? () => navigation.navigate(screen) : undefined;

  return (
    <Row align="stretch" wrap>
      <StatCard icon="paw" label="Pets here" tone="primary" value={String(dashboard.petsHereCount)} />
      <StatCard
        icon="people"
        label="Staff in"
        onPress={getManagerLink('Staff')}
        tone="purple"
        value={String(dashboard.staffInCount)}
      />
      <StatCard
        icon="card"
        label="Taken today"
        onPress={getManagerLink('Payments')}
        tone="success"
        value={formatMoney(dashboard.takenToday)}
      />
      <StatCard
        icon="alert-circle"
        label="Needs review"
        onPress={getManagerLink('Timesheet')}
        tone="warning"
        value={String(dashboard.needsReviewCount)}
      />
    </Row>
  );
}
