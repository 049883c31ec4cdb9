import { StepScreen } from '@/components/layout';

export function CheckOutScreen() {
  return <StepScreen title="CheckOut" />;
}
