import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Column, ErrorNotice, Text } from '@/components/common';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { Assignment } from '@/services/api';
import { joinDetails } from '@/utils/text';

type SlotFooterProps = ButtonProps & { slot: Assignment | undefined; error: unknown };

/** The selected time with its staff member and room, and the button that confirms it. */
export function SlotFooter({ slot, error, ...buttonProps }: SlotFooterProps) {
  const { isTablet } = useScreenSize();
  const { formatRelativeDay, formatTimeRange } = useScheduleFormatters();
  return (
    <>
      <ErrorNotice error={error} />
      <Column gap="sm" style={isTablet && styles.inline}>
        {slot && (
          <Column fill={isTablet} gap="none">
            <Text variant={isTablet ? 'label' : 'caption'} weight="bold">
              {joinDetails(formatRelativeDay(slot.start), formatTimeRange(slot.start, slot.end))}
            </Text>
            <Text color="textMuted" numberOfLines={1} variant="caption">
              {joinDetails(slot.staff?.name, slot.room?.name)}
            </Text>
          </Column>
        )}
        <Button style={isTablet && styles.inlineButton} {...buttonProps} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end' },
  inlineButton: { width: '49%' },
});
