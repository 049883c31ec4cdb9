import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Button, CallStaffButton, Column, IconTile, Text } from '@/components/common';
import { ScreenBody, ScreenFrame } from '@/components/layout';
import { SheetPortal } from '@/components/modal';
import { colors, radii, spacing } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCountdown } from '@/hooks/useCountdown';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIdlePause } from '@/hooks/useIdlePause';
import { resetSession } from '@/services/session';

export const LONG_WAIT_MS = 30_000;
/** A wrong PIN is usually refused within this time, and the overlay then never becomes visible. */
const FADE_DELAY_MS = 400;

const PROCESSING_TEXT = { title: 'Processing your payment', message: 'This usually takes a few seconds.' };
const LONG_WAIT_TEXT = {
  title: "We're still checking",
  message:
    "We don't know yet whether your payment went through. Please talk to our staff before paying again.",
};

/** Covers the screen and its sheet, which stays mounted so that it can show a refused PIN. */
export function ProcessingOverlay() {
  useHardwareBack(true);
  useIdlePause(true);
  return (
    <SheetPortal>
      {/* iOS passes touches through a view with zero opacity, so this one blocks them before the fade. */}
      <View collapsable={false} style={styles.overlay}>
        <ProcessingStatus />
      </View>
    </SheetPortal>
  );
}

function ProcessingStatus() {
  const [openedAt] = useState(Date.now);
  const isLongWait = useCountdown(openedAt + LONG_WAIT_MS) === 0;
  const { title, message } = isLongWait ? LONG_WAIT_TEXT : PROCESSING_TEXT;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    // The delay applies under reduced motion too. Without its own setting, the fade would inherit that.
    const fadeIn = withTiming(1, { reduceMotion: ReduceMotion.System });
    opacity.set(withDelay(FADE_DELAY_MS, fadeIn, ReduceMotion.Never));
  }, [opacity]);
  useAnnouncement(`${title}. ${message}`);

  const footer = isLongWait && (
    <>
      <CallStaffButton topic="payment" variant="primary" />
      <Button label="Back to the start" onPress={resetSession} variant="outline" />
    </>
  );
  return (
    <Animated.View style={[styles.overlay, fadeStyle]}>
      <ScreenFrame>
        <ScreenBody footer={footer} maxWidth={480}>
          <Column gap="xs" style={styles.content}>
            <View style={styles.circle}>
              <IconTile fill="surface" icon={isLongWait ? 'hourglass' : 'card'} size={88} />
            </View>
            <Text align="center" role="heading" variant="title">
              {title}
            </Text>
            <Text align="center" color="textMuted">
              {message}
            </Text>
            <ActivityIndicator
              aria-label="Processing"
              color={colors.primary}
              size="large"
              style={styles.spinner}
            />
          </Column>
        </ScreenBody>
      </ScreenFrame>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  circle: {
    alignSelf: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.pill,
    marginBottom: spacing.screen,
    padding: 40,
  },
  spinner: { marginTop: spacing.xl },
});
