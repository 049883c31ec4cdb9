import { useQuery } from '@tanstack/react-query';

import { Button, Notice, QueryContent } from '@/components/common';
import { RadioCard, RadioSection } from '@/features/admin/components/RadioCard';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listServicesOptions } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

type ServicePickerProps = { selectedId: string | undefined; onSelect: (serviceId: string) => void };

export function ServicePicker({ selectedId, onSelect }: ServicePickerProps) {
  const { formatMoney } = useFormatters();
  const servicesQuery = useQuery(listServicesOptions());

  if (servicesQuery.data?.length === 0) return <NoServices />;
  return (
    <QueryContent query={servicesQuery}>
      {(services) => (
        <RadioSection title="Service">
          {services.map(({ id, name, durationMin, price }) => (
            <RadioCard
              key={id}
              onPress={() => onSelect(id)}
              selected={id === selectedId}
              subtitle={joinDetails(formatDuration(durationMin), formatMoney(price))}
              title={name}
            />
          ))}
        </RadioSection>
      )}
    </QueryContent>
  );
}

function NoServices() {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const servicesButton = (
    <Button
      label="Open Services"
      onPress={() => navigation.navigate('Services')}
      size="compact"
      variant="outline"
    />
  );
  return (
    <Notice
      action={isManager && servicesButton}
      message={isManager ? 'Add one to start booking.' : 'Ask your manager to add one.'}
      title="No services yet"
      tone="warning"
    />
  );
}
