import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Button, Card, Divider, Notice, Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { MissingRecordScreen } from '@/features/admin/components/MissingRecordScreen';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type AdminAddOn, listAdminServicesOptions } from '@/services/api';

import { AddOnList } from '../components/AddOnList';
import { Pane, Panes } from '../components/Panes';
import { RequiredPetFields } from '../components/RequiredPetFields';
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
      <Panes>
        <Pane>
          <Section title="Overview">
            <Card>
              <ServiceSummary service={service} />
              <Divider />
              <RequiredPetFields fields={service.requiredPetFields} />
              <Button
                icon="create-outline"
                label="Edit service"
                onPress={() => navigation.navigate('ServiceEditor', { service })}
                size="compact"
                variant="soft"
              />
            </Card>
          </Section>
        </Pane>
        <Pane>
          <Section title="Add-ons">
            <AddOnList addOns={service.addOns} onEdit={openAddOnEditor} />
          </Section>
        </Pane>
      </Panes>
    </AdminScreen>
  );
}
