import { useQuery } from '@tanstack/react-query';

import { Button, IconTile, IllustratedMessage, ListGroup, ListRow, QueryContent } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listLocationsOptions } from '@/services/api';
import { joinDetails } from '@/utils/text';
import { formatTimeZone } from '@/utils/timeZones';

export function ChooseLocationScreen() {
  const navigation = useStackNavigation();
  const locationsQuery = useQuery(listLocationsOptions());
  const isEmpty = locationsQuery.data?.length === 0;

  return (
    <StepScreen
      contentHasTitle={isEmpty}
      flowName="Device setup"
      footer={
        <Button
          icon="add"
          label="Add a location"
          onPress={() => navigation.navigate('AddLocation')}
          variant={isEmpty ? 'primary' : 'outline'}
        />
      }
      subtitle="It will show that location's pets, staff and services."
      title="Where is this device?"
    >
      <QueryContent query={locationsQuery} skeletonCount={2}>
        {(locations) =>
          isEmpty ? (
            <IllustratedMessage
              illustration="empty"
              message="Add your salon to get started."
              title="No locations yet"
            />
          ) : (
            <ListGroup>
              {locations.map(({ id, name, timezone, currency }) => (
                <ListRow
                  key={id}
                  leading={<IconTile icon="storefront" />}
                  onPress={() => navigation.navigate('NameDevice', { locationId: id, locationName: name })}
                  subtitle={joinDetails(formatTimeZone(timezone), currency)}
                  title={name}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
    </StepScreen>
  );
}
