import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Button, IllustratedMessage, type IllustratedMessageProps, Text } from '@/components/common';
import { useCountdown } from '@/hooks/useCountdown';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { resetSession } from '@/services/session';
import { useIdleStore } from '@/stores/idleStore';
import { formatCount } from '@/utils/text';

import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

const RETURN_DELAY_MS = 10_000;

type ConfirmationScreenProps = Omit<IllustratedMessageProps, 'illustration'> & {
  /** Outline buttons for what the person may want to do next. */
  actions?: ReactNode;
  /** With false, as when part of the request failed and needs reading, only the idle timeout returns Home. */
  autoReturn?: boolean;
};

/** The last screen of a flow. It returns Home 10 seconds after it opens or was last touched. */
export function ConfirmationScreen({ actions, autoReturn = true, ...messageProps }: ConfirmationScreenProps) {
  const isFocused = useIsFocused();
  useHardwareBack(isFocused, resetSession);

  const footer = (
    <>
      {autoReturn && isFocused && <ReturnCountdown />}
      {actions}
      <Button label="Done" onPress={resetSession} />
    </>
  );
  return (
    <ScreenFrame>
      <ScreenBody footer={footer} maxWidth={480}>
        <IllustratedMessage illustration="success" {...messageProps} />
      </ScreenBody>
    </ScreenFrame>
  );
}

function ReturnCountdown() {
  const [openedAt] = useState(Date.now);
  const lastActivityAt = useIdleStore((state) => state.lastActivityAt);
  const secondsLeft = useCountdown(Math.max(openedAt, lastActivityAt) + RETURN_DELAY_MS);

  useEffect(() => {
    if (secondsLeft === 0) resetSession();
  }, [secondsLeft]);

  return (
    <Text align="center" color="textMuted" variant="caption">
      Back to the start in {formatCount(secondsLeft, 'second')}
    </Text>
  );
}
