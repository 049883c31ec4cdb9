import { StyleSheet } from 'react-native';

import { Badge, Column, Initials, Row, Text } from '@/components/common';
import { type ColorName, colors, radii, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { ClockStatus } from '@/services/api';
import { formatDuration } from '@/utils/dates';

type ClockStatusSummaryProps = { staff: ClockStatus; heading: string };

type HoursTileProps = { label: string; minutes: number; fill: ColorName };

export function ClockStatusSummary({ staff, heading }: ClockStatusSummaryProps) {
  const { isShort } = useScreenSize();
  return (
    <>
      <Column gap="xs" style={styles.identity}>
        <Initials name={staff.name} size={isShort ? 64 : 88} />
        <Text align="center" role="heading" style={styles.heading} variant="title">
          {heading}
        </Text>
        <ClockStateBadge staff={staff} />
      </Column>
      <Row align="stretch" style={styles.hours}>
        <HoursTile fill="primarySoft" label="Today" minutes={staff.minutesToday} />
        <HoursTile fill="selectedBackground" label="This week" minutes={staff.minutesThisWeek} />
      </Row>
    </>
  );
}

function ClockStateBadge({ staff }: { staff: ClockStatus }) {
  const { formatTime } = useFormatters();
  if (staff.staleEntry) return <Badge icon="alert-circle" label="Missing a clock-out" tone="warning" />;
  if (!staff.clockedInSince) return <Badge icon="moon" label="Not clocked in" tone="neutral" />;
  return <Badge icon="time" label={`Clocked in since ${formatTime(staff.clockedInSince)}`} tone="success" />;
}

function HoursTile({ label, minutes, fill }: HoursTileProps) {
  return (
    <Column accessible fill gap="none" style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Text color="textMuted" variant="caption">
        {label}
      </Text>
      <Text variant="heading">{formatDuration(minutes)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', marginBottom: spacing.md },
  heading: { maxWidth: '100%' },
  hours: { marginBottom: spacing.xs },
  tile: { borderRadius: radii.card, padding: spacing.lg },
});
