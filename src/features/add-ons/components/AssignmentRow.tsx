import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import type { Assignment } from '@/services/api';
import { getFirstName } from '@/utils/text';

/** The staff member, room and start time that the server assigned. */
export function AssignmentRow({ assignment: { staff, room, start } }: { assignment: Assignment }) {
  const { formatTime } = useFormatters();
  return (
    <Row style={styles.row}>
      <Row fill style={styles.resources} wrap>
        {staff && <ResourceLabel icon="person" name={getFirstName(staff.name)} />}
        {room && <ResourceLabel icon="location" name={room.name} />}
      </Row>
      <Text color="textMuted" variant="caption">
        {formatTime(start)}
      </Text>
    </Row>
  );
}

function ResourceLabel({ icon, name }: { icon: IconName; name: string }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon color="primary" name={icon} size={16} />
      <Text style={styles.shrink} variant="caption" weight="bold">
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  resources: { columnGap: spacing.lg, rowGap: spacing.xs },
  shrink: { flexShrink: 1 },
});
