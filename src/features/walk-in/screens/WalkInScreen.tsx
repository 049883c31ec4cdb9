import { StepScreen } from '@/components/layout';

export function WalkInScreen() {
  return <StepScreen title="WalkIn" />;
}
