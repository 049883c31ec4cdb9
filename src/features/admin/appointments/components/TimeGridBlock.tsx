import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { colors, spacing, textStyles, tones } from '@/constants';
import { appointmentBadges } from '@/features/admin/appointmentBadges';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { joinDetails } from '@/utils/text';

import { type GridBlock, MINUTE_HEIGHT } from '../gridLayout';

const VERTICAL_PADDING = 4;
const BLOCK_GAP = 2;

export function TimeGridBlock({ block, top }: { block: GridBlock; top: number }) {
  const { entry, startMinute, endMinute, laneIndex, laneCount } = block;
  const { booking } = entry;
  const navigation = useStackNavigation();
  const { formatTime } = useFormatters();
  const { formatTimeRange } = useScheduleFormatters();
  const { fontScale } = useWindowDimensions();
  const status = appointmentBadges[booking.status];
  const { fill, foreground } = tones[status.tone];
  const isScheduled = booking.status === 'scheduled';

  const height = (endMinute - startMinute) * MINUTE_HEIGHT;
  const lineCount = Math.floor(
    (height - BLOCK_GAP - 2 * VERTICAL_PADDING) / (textStyles.caption.lineHeight * fontScale),
  );
  const detailLines = [
    entry.description,
    laneCount > 1 ? formatTime(entry.start) : formatTimeRange(entry.start, entry.end),
    joinDetails(!isScheduled && status.label, entry.roomName),
    booking.ownerName,
  ].filter(Boolean);

  return (
    <View
      style={[
        styles.lane,
        { height, left: `${(100 * laneIndex) / laneCount}%`, top, width: `${100 / laneCount}%` },
      ]}
    >
      <Touchable
        aria-label={[booking.pet.name, ...detailLines].join(', ')}
        onPress={() => navigation.navigate('AppointmentDetails', { appointmentId: booking.id })}
        style={[styles.block, { backgroundColor: colors[fill] }]}
      >
        <View style={[styles.stripe, { backgroundColor: colors[foreground] }]} />
        <Row gap="xs">
          <Text numberOfLines={1} style={styles.petName} variant="caption" weight="bold">
            {booking.pet.name}
          </Text>
          {!isScheduled && <Icon color={foreground} name={status.icon} size={16} />}
        </Row>
        {detailLines.slice(0, Math.max(0, lineCount - 1)).map((line, index) => (
          <Text
            color={index === 0 ? foreground : 'textMuted'}
            key={index}
            numberOfLines={1}
            variant="badge"
            weight="medium"
          >
            {line}
          </Text>
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { paddingHorizontal: spacing.xs, paddingTop: BLOCK_GAP, position: 'absolute' },
  block: {
    borderRadius: 10,
    flex: 1,
    overflow: 'hidden',
    paddingLeft: spacing.md,
    paddingRight: 6,
    paddingVertical: VERTICAL_PADDING,
  },
  stripe: { bottom: 0, left: 0, position: 'absolute', top: 0, width: 4 },
  petName: { flex: 1 },
});
