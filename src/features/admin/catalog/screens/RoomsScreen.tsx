import { useQuery } from '@tanstack/react-query';

import { IconTile, ItemSummary } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { CardGrid, GridCard } from '@/features/admin/components/CardGrid';
import { formatTag, getRoomTypeAppearance } from '@/features/admin/tags';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listRoomsOptions } from '@/services/api';
import { formatCount, joinDetails } from '@/utils/text';

export function RoomsScreen() {
  const navigation = useStackNavigation();
  const roomsQuery = useQuery(listRoomsOptions());
  return (
    <AdminScreen
      primaryAction={{ icon: 'add', label: 'Add room', onPress: () => navigation.navigate('RoomEditor', {}) }}
      subtitle="Where pets go during a service"
      title="Rooms"
    >
      <CardGrid
        emptyMessage="Add each table, tub and play area, so that none is ever double-booked."
        emptyTitle="No rooms yet"
        query={roomsQuery}
        renderCard={(room) => (
          <GridCard onPress={() => navigation.navigate('RoomEditor', { room })}>
            <ItemSummary
              leading={<IconTile {...getRoomTypeAppearance(room.roomType)} />}
              subtitle={joinDetails(
                formatTag(room.roomType),
                `${formatCount(room.capacity, 'pet')} at a time`,
              )}
              title={room.name}
            />
          </GridCard>
        )}
      />
    </AdminScreen>
  );
}
