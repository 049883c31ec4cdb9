import type { StaticScreenProps } from '@react-navigation/native';

import { type MissingDetails, MissingDetailsGate } from '@/features/pets/components/MissingDetailsGate';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { MembershipPurchase } from '@/services/api';

type MembershipGateParams = { purchase: MembershipPurchase; requirements: MissingDetails[]; isFree: boolean };

export function MembershipGateScreen({ route }: StaticScreenProps<MembershipGateParams>) {
  const { purchase, requirements, isFree } = route.params;
  const navigation = useStackNavigation();

  /** Removes this screen from the stack. A free plan is started from the pet selection behind it. */
  function leaveGate() {
    if (isFree) navigation.goBack();
    else navigation.replace('Payment', { purchase });
  }

  return <MissingDetailsGate onComplete={leaveGate} requirements={requirements} step={3} />;
}
