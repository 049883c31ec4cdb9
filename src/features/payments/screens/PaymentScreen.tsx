import type { StaticScreenProps } from '@react-navigation/native';

import { StepScreen } from '@/components/layout';

export function PaymentScreen(
  _props: StaticScreenProps<{ purchase: { visitIds: string[] } | { planId: string; petIds: string[] } }>,
) {
  return <StepScreen title="Payment" />;
}
