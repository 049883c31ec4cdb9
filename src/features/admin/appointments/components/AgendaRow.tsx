import { StyleSheet } from 'react-native';

import { Badge, Column, Row, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';
import { appointmentBadges } from '@/features/admin/appointmentBadges';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import type { Booking } from '@/services/api';

type AgendaRowProps = {
  booking: Booking;
  description: string;
  start: string;
  end: string;
  onPress: () => void;
};

export function AgendaRow({ booking, description, start, end, onPress }: AgendaRowProps) {
  const { formatTime } = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap="none" style={styles.times}>
        <Text variant="caption" weight="bold">
          {formatTime(start)}
        </Text>
        <Text color="textMuted" variant="caption">
          {formatTime(end)}
        </Text>
      </Column>
      <Column fill gap="none">
        <Text variant="label">
          {booking.pet.name}
          <Text color="textMuted" variant="caption">{` · ${booking.ownerName}`}</Text>
        </Text>
        <Text color="textMuted" variant="caption">
          {description}
        </Text>
        {booking.status !== 'scheduled' && (
          <Row style={styles.status}>
            <Badge {...appointmentBadges[booking.status]} />
          </Row>
        )}
      </Column>
      <PetPortrait pet={booking.pet} size={44} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  times: { minWidth: 72, paddingTop: 3 },
  status: { marginTop: spacing.xs },
});
