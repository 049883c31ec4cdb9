import { Button, CallStaffButton, IllustratedMessage } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';
import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useOwner } from '@/hooks/useOwner';

export function NoOpenVisits() {
  const owner = useOwner();
  const openFlow = useOpenFlow();
  const footer = (
    <>
      <Button label="Check in instead" onPress={() => openFlow('checkIn')} />
      <MyPetsButton size="regular" variant="outline" />
    </>
  );
  return (
    <StepScreen contentHasTitle footer={footer} step={2} title={`Hi ${owner.firstName}!`}>
      <IllustratedMessage
        illustration="empty"
        message="None of your pets is checked in right now. If that looks wrong, our staff can help."
        title="No one to check out"
      >
        <CallStaffButton size="compact" topic="check_out" variant="link" />
      </IllustratedMessage>
    </StepScreen>
  );
}
