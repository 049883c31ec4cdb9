import { Column, IconTile, Initials, Row, Text } from '@/components/common';
import { useToday } from '@/hooks/useWallClock';
import { formatCount, joinDetails } from '@/utils/text';

import type { DayColumn } from '../dayColumns';

export function ColumnHeading({ column, date }: { column: DayColumn; date: string }) {
  const { title, staff, entries } = column;
  const isAbsent = date === useToday() && staff?.clockedIn === false;
  const petCount = new Set(entries.map(({ booking }) => booking.petId)).size;

  return (
    <Row gap="sm">
      {staff ? <Initials name={staff.name} size={36} /> : <IconTile icon="paw" size={36} tone="purple" />}
      <Column fill gap="none">
        <Text aria-level={2} numberOfLines={1} role="heading" weight="bold">
          {title}
        </Text>
        <Text color="textMuted" numberOfLines={1} variant="caption">
          {joinDetails(petCount === 0 ? 'Free' : formatCount(petCount, 'pet'), isAbsent && 'Not in')}
        </Text>
      </Column>
    </Row>
  );
}
