import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/common';
import { sizes, spacing } from '@/constants';
import { useIdlePause } from '@/hooks/useIdlePause';
import { useToday } from '@/hooks/useWallClock';
import { useAdapters } from '@/providers/AdaptersContext';
import { addDays, formatDate } from '@/utils/dates';

import { listWeekDates } from '../weekDates';

import { WeekStrip } from './WeekStrip';

const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'short', year: 'numeric', timeZone: 'UTC' });

type DateSwitcherProps = {
  date: string;
  onChange: (date: string) => void;
  /** An earlier choice selects this date instead. */
  minimumDate?: string;
  /** Puts the month and the days on one line. */
  inline?: boolean;
};

export function DateSwitcher({ date, onChange, minimumDate, inline = false }: DateSwitcherProps) {
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useIdlePause(isPickerOpen);

  function selectDate(nextDate: string) {
    setIsPickerOpen(false);
    onChange(minimumDate && nextDate < minimumDate ? minimumDate : nextDate);
  }

  return (
    <Column gap={inline ? 'md' : 'xs'} style={inline && styles.inline}>
      <Row gap="none" style={inline && styles.inlineControls}>
        <Touchable
          aria-label={`Date: ${formatDate(date)}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}
        >
          <Text maxFontSizeMultiplier={1.2} variant="label">
            {monthFormat.format(new Date(date))}
          </Text>
          <Icon color="primary" name="chevron-down" size={18} />
        </Touchable>
        {!listWeekDates(date, today).includes(today) && (
          <Button
            accessibilityLabel="Go to today"
            label="Today"
            onPress={() => selectDate(today)}
            size="compact"
            variant="link"
          />
        )}
        <IconButton
          disabled={date === minimumDate}
          icon="chevron-back"
          label="Previous week"
          onPress={() => selectDate(addDays(date, -7))}
        />
        <IconButton icon="chevron-forward" label="Next week" onPress={() => selectDate(addDays(date, 7))} />
      </Row>
      <Column fill={inline}>
        <WeekStrip date={date} onChange={selectDate} />
      </Column>
      {isPickerOpen && (
        <DateTimePicker
          initialValue={date}
          mode="date"
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={selectDate}
          title="Date"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row' },
  inlineControls: { width: 280 },
  month: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
