import { StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';

export function CheckInScreen() {
  return <StepScreen footer={<MyPetsButton />} step={2} title="CheckIn" />;
}
