import { StepScreen } from '@/components/layout';

export function StaffClockScreen() {
  return <StepScreen title="StaffClock" />;
}
