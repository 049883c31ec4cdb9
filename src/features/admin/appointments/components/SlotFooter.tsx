import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Column, ErrorNotice, Text } from '@/components/common';
import { useIsMultiColumn } from '@/features/admin/front-desk/hooks/useIsMultiColumn';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import type { Assignment } from '@/services/api';
import { joinDetails } from '@/utils/text';

type SlotFooterProps = ButtonProps & { slot: Assignment | undefined; error: unknown };

/** The selected time with its staff member and room, and the button that confirms it. */
export function SlotFooter({ slot, error, ...buttonProps }: SlotFooterProps) {
  const isMultiColumn = useIsMultiColumn();
  const { formatRelativeDay, formatTimeRange } = useScheduleFormatters();
  return (
    <>
      <ErrorNotice error={error} />
      <Column gap="sm" style={isMultiColumn && styles.inline}>
        {slot && (
          <Column fill={isMultiColumn} gap="none">
            <Text variant={isMultiColumn ? 'label' : 'caption'} weight="bold">
              {joinDetails(formatRelativeDay(slot.start), formatTimeRange(slot.start, slot.end))}
            </Text>
            <Text color="textMuted" numberOfLines={1} variant="caption">
              {joinDetails(slot.staff?.name, slot.room?.name)}
            </Text>
          </Column>
        )}
        <Button style={isMultiColumn && styles.inlineButton} {...buttonProps} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end' },
  inlineButton: { width: '49%' },
});
