import { StepScreen } from '@/components/layout';

export function DeskLockScreen() {
  return <StepScreen title="DeskLock" />;
}
