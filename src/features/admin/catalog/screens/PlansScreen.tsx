import { useQuery } from '@tanstack/react-query';

import { AdminScreen } from '@/components/layout';
import { CardGrid, GridCard } from '@/features/admin/components/CardGrid';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listAdminPlansOptions } from '@/services/api';

import { PlanSummary } from '../components/PlanSummary';

export function PlansScreen() {
  const navigation = useStackNavigation();
  const plansQuery = useQuery(listAdminPlansOptions());
  return (
    <AdminScreen
      primaryAction={{ icon: 'add', label: 'Add plan', onPress: () => navigation.navigate('PlanEditor', {}) }}
      subtitle="The plans on sale at the kiosk"
      title="Memberships"
    >
      <CardGrid
        emptyMessage="Sell a month of daycare or baths. A plan covers the services you choose, for one price per pet."
        emptyTitle="No plans yet"
        query={plansQuery}
        renderCard={(plan) => (
          <GridCard onPress={() => navigation.navigate('PlanDetails', { planId: plan.id })}>
            <PlanSummary plan={plan} />
          </GridCard>
        )}
      />
    </AdminScreen>
  );
}
