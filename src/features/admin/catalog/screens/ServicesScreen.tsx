import { useQuery } from '@tanstack/react-query';

import { Badge, Row } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { CardGrid, GridCard } from '@/features/admin/components/CardGrid';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type AdminAddOn, listAdminServicesOptions } from '@/services/api';
import { formatCount } from '@/utils/text';

import { ServiceSummary } from '../components/ServiceSummary';

export function ServicesScreen() {
  const navigation = useStackNavigation();
  const servicesQuery = useQuery(listAdminServicesOptions());
  return (
    <AdminScreen
      primaryAction={{
        icon: 'add',
        label: 'Add service',
        onPress: () => navigation.navigate('ServiceEditor', {}),
      }}
      subtitle="What you offer, with prices and add-ons"
      title="Services"
    >
      <CardGrid
        emptyMessage="Add what you offer, like a full groom or daycare, to start taking bookings."
        emptyTitle="No services yet"
        query={servicesQuery}
        renderCard={(service) => (
          <GridCard onPress={() => navigation.navigate('ServiceDetails', { serviceId: service.id })}>
            <ServiceSummary service={service} />
            <AddOnWarning addOns={service.addOns} />
          </GridCard>
        )}
      />
    </AdminScreen>
  );
}

function AddOnWarning({ addOns }: { addOns: AdminAddOn[] }) {
  const unassignableCount = addOns.filter(({ warnings }) => warnings.length > 0).length;
  if (unassignableCount === 0) return null;
  return (
    <Row>
      <Badge
        icon="alert-circle"
        label={`${formatCount(unassignableCount, 'add-on')} can't be booked`}
        tone="warning"
      />
    </Row>
  );
}
