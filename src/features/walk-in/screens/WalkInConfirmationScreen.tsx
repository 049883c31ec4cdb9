import type { StaticScreenProps } from '@react-navigation/native';

import { Button } from '@/components/common';
import { VisitConfirmation } from '@/features/check-in/components/VisitConfirmation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Appointment, Visit } from '@/services/api';

export function WalkInConfirmationScreen({ route }: StaticScreenProps<{ visit: Visit }>) {
  const { visit } = route.params;
  return (
    <VisitConfirmation
      actions={visit.appointment && <RepeatButton appointment={visit.appointment} />}
      visits={[visit]}
    />
  );
}

function RepeatButton({ appointment }: { appointment: Appointment }) {
  const navigation = useStackNavigation();

  function openRepeatScreen() {
    navigation.reset({
      index: 2,
      routes: [{ name: 'Home' }, { name: 'WalkIn' }, { name: 'WalkInRepeat', params: { appointment } }],
    });
  }

  return <Button icon="paw" label="Same for another pet" onPress={openRepeatScreen} variant="outline" />;
}
