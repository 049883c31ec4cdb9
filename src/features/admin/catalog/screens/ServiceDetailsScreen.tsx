import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Notice, Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { MissingRecordScreen } from '@/features/admin/components/MissingRecordScreen';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type AdminAddOn, listAdminServicesOptions } from '@/services/api';

import { AddOnList } from '../components/AddOnList';
import { OverviewSection } from '../components/OverviewSection';
import { ServiceSummary } from '../components/ServiceSummary';

export function ServiceDetailsScreen({ route }: StaticScreenProps<{ serviceId: string }>) {
  const navigation = useStackNavigation();
  const servicesQuery = useQuery(listAdminServicesOptions());
  const service = servicesQuery.data?.find(({ id }) => id === route.params.serviceId);
  if (!service) return <MissingRecordScreen query={servicesQuery} title="Service" />;

  const openAddOnEditor = (addOn?: AdminAddOn) => navigation.navigate('AddOnEditor', { service, addOn });
  return (
    <AdminScreen
      primaryAction={{ icon: 'add', label: 'New add-on', onPress: openAddOnEditor }}
      title="Service"
    >
      {service.warnings.length > 0 && (
        <Notice
          message="Add what is missing under Staff or Rooms, or edit the service."
          title="This service can't be booked yet."
          tone="warning"
        />
      )}
      <SplitColumns
        left={
          <OverviewSection
            editLabel="Edit service"
            onEdit={() => navigation.navigate('ServiceEditor', { service })}
            requiredPetFields={service.requiredPetFields}
          >
            <ServiceSummary service={service} />
          </OverviewSection>
        }
        right={
          <Section title="Add-ons">
            <AddOnList addOns={service.addOns} onEdit={openAddOnEditor} />
          </Section>
        }
      />
    </AdminScreen>
  );
}
