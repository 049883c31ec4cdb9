import type { StaticScreenProps } from '@react-navigation/native';

import { Button, IllustratedMessage } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useIsOnline } from '@/stores/connectionStore';

import { OfflineClockButtons } from '../components/OfflineClockButtons';
import type { PinOrBadge } from '../credential';

type OfflineClockScreenProps = StaticScreenProps<{ credential: PinOrBadge }>;

/** Follows a badge or PIN that the server could not be asked about. */
export function OfflineClockScreen({ route }: OfflineClockScreenProps) {
  const { credential } = route.params;
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();

  return (
    <StepScreen
      contentHasTitle
      flowName="Staff clock"
      footer={<OfflineClockButtons credential={credential} />}
      title="Your time still counts"
    >
      <IllustratedMessage
        illustration="empty"
        message={`We can't look up your ${'pin' in credential ? 'PIN' : 'badge'} right now. We'll save the time and send it when we're back online.`}
        title="Clocking in or out?"
      >
        {isOnline && (
          <Button
            icon="refresh"
            label="Retry"
            onPress={() => navigation.replace('StaffClock')}
            variant="soft"
          />
        )}
      </IllustratedMessage>
    </StepScreen>
  );
}
