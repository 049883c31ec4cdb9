import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Button, Column, Text } from '@/components/common';
import { Sheet } from '@/components/modal';
import { colors, spacing } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCountdown } from '@/hooks/useCountdown';
import { resetSession } from '@/services/session';

const RING_SIZE = 80;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 36, fill: 'none', strokeWidth: 7 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

type IdleWarningSheetProps = { deadline: number; durationMs: number; onContinue: () => void };

export function IdleWarningSheet({ deadline, durationMs, onContinue }: IdleWarningSheetProps) {
  const secondsLeft = useCountdown(deadline);
  const arcLength = (CIRCUMFERENCE * secondsLeft * 1000) / durationMs;
  useAnnouncement('Still there? This screen is about to be cleared.');

  const footer = (
    <>
      <Button label="I'm still here" onPress={onContinue} />
      <Button label="Start over" onPress={resetSession} variant="outline" />
    </>
  );
  return (
    <Sheet footer={footer} hideHeader onClose={onContinue} title="Still there?">
      <View style={styles.countdown}>
        <View aria-hidden style={styles.ring}>
          <Svg height={RING_SIZE} width={RING_SIZE}>
            <Circle {...RING} stroke={colors.primarySoft} />
            <Circle {...RING} stroke={colors.primary} strokeDasharray={[arcLength, CIRCUMFERENCE]} />
          </Svg>
        </View>
        <Text allowFontScaling={false} color="primary" role="timer" variant="title">
          {secondsLeft}
        </Text>
      </View>
      <Column gap="xs">
        <Text align="center" role="heading" variant="title">
          Still there?
        </Text>
        <Text align="center" color="textMuted">
          {"We'll clear this screen to keep your details private."}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countdown: {
    alignItems: 'center',
    alignSelf: 'center',
    height: RING_SIZE,
    justifyContent: 'center',
    marginTop: spacing.md,
    width: RING_SIZE,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
