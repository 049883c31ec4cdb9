import type { StaticScreenProps } from '@react-navigation/native';

import { StepScreen } from '@/components/layout';

export function MembershipConfirmationScreen(
  _props: StaticScreenProps<{ planId: string; petIds: string[]; paidAmount?: string }>,
) {
  return <StepScreen title="MembershipConfirmation" />;
}
