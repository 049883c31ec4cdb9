import { useQuery } from '@tanstack/react-query';

import { Button, CallStaffButton, IllustratedMessage } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useOwner } from '@/hooks/useOwner';
import { getNextOpeningOptions } from '@/services/api';

/** The empty state of Check in. It offers a walk-in unless the server reports that there is no opening. */
export function NothingBooked() {
  const { firstName } = useOwner();
  const { formatTime } = useFormatters();
  const openFlow = useOpenFlow();
  const { data: opening } = useQuery(getNextOpeningOptions());
  const message = opening?.start
    ? `We can still fit you in. The next opening is at ${formatTime(opening.start)}.`
    : opening?.unavailability?.message;

  const footer = (
    <>
      {opening?.start !== null && <Button label="Start a walk-in" onPress={() => openFlow('walkIn')} />}
      <MyPetsButton size="regular" variant="outline" />
    </>
  );
  return (
    <StepScreen contentHasTitle footer={footer} step={2} title={`Hi ${firstName}!`}>
      <IllustratedMessage illustration="empty" message={message} title="Nothing booked for today">
        <CallStaffButton size="compact" topic="check_in" variant="link" />
      </IllustratedMessage>
    </StepScreen>
  );
}
