import type { StaticScreenProps } from '@react-navigation/native';

import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Appointment } from '@/services/api';

import { AddOnsStep } from '../components/AddOnsStep';

/** The add-ons of a pet that is already checked in. */
export function ChangeAddOnsScreen({ route }: StaticScreenProps<{ appointment: Appointment }>) {
  const navigation = useStackNavigation();
  return (
    <AddOnsStep appointment={route.params.appointment} onSubmit={navigation.goBack} submitLabel="Done" />
  );
}
