import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

import { formatHour, MINUTE_HEIGHT } from '../gridLayout';

export const TIME_AXIS_WIDTH = 60;

const DOT_SIZE = 10;

export function HourLines({ hours }: { hours: number[] }) {
  return (
    <View aria-hidden>
      {hours.map((hour) => (
        <View key={hour} style={styles.hour}>
          <Text
            align="center"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
            variant="badge"
            weight="medium"
          >
            {formatHour(hour)}
          </Text>
          <View style={styles.halfHour} />
        </View>
      ))}
    </View>
  );
}

export function CurrentTimeLine({ top }: { top: number }) {
  return (
    <View aria-hidden style={[styles.currentTime, { top: top - DOT_SIZE / 2 }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  hour: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    height: 60 * MINUTE_HEIGHT,
  },
  label: { paddingTop: spacing.xs, width: TIME_AXIS_WIDTH },
  halfHour: { borderBottomColor: colors.background, borderBottomWidth: 1, flex: 1, height: '50%' },
  currentTime: {
    alignItems: 'center',
    flexDirection: 'row',
    left: TIME_AXIS_WIDTH - DOT_SIZE + 2,
    position: 'absolute',
    right: 0,
  },
  dot: { backgroundColor: colors.error, borderRadius: radii.pill, height: DOT_SIZE, width: DOT_SIZE },
  line: { backgroundColor: colors.error, flex: 1, height: 2 },
});
