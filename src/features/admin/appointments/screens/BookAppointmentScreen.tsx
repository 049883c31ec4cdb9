import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QueryFallback } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { OwnerFormSheet } from '@/features/admin/owners/components/OwnerFormSheet';
import { OwnerSearch } from '@/features/admin/owners/components/OwnerSearch';
import { getOwnerDetailsOptions } from '@/services/api';

import { BOOKING_TITLE, BookingForm, type BookingFormProps } from '../components/BookingForm';

export function BookAppointmentScreen({ route }: StaticScreenProps<{ ownerId?: string; date?: string }>) {
  const [ownerId, setOwnerId] = useState(route.params.ownerId);
  if (!ownerId) return <OwnerStep onSelect={setOwnerId} />;
  return (
    <BookingStep
      initialDate={route.params.date}
      onChangeOwner={() => setOwnerId(undefined)}
      ownerId={ownerId}
    />
  );
}

function OwnerStep({ onSelect }: { onSelect: (ownerId: string) => void }) {
  const [isAddingOwner, setIsAddingOwner] = useState(false);
  return (
    <AdminScreen
      primaryAction={{ label: 'New owner', icon: 'person-add', onPress: () => setIsAddingOwner(true) }}
      scrollable={false}
      subtitle="Who is it for?"
      title={BOOKING_TITLE}
    >
      <OwnerSearch onSelect={onSelect} />
      {isAddingOwner && <OwnerFormSheet onClose={() => setIsAddingOwner(false)} onSaved={onSelect} />}
    </AdminScreen>
  );
}

function BookingStep({ ownerId, ...formProps }: Omit<BookingFormProps, 'owner'> & { ownerId: string }) {
  const ownerQuery = useQuery(getOwnerDetailsOptions({ path: { owner_id: ownerId } }));
  if (ownerQuery.data) return <BookingForm owner={ownerQuery.data} {...formProps} />;
  return (
    <AdminScreen title={BOOKING_TITLE}>
      <QueryFallback query={ownerQuery} />
    </AdminScreen>
  );
}
