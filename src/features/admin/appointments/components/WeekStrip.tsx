import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes } from '@/constants';
import { useToday } from '@/hooks/useWallClock';
import { formatDay } from '@/utils/dates';

import { listWeekDates } from '../weekDates';

const weekdayFormat = new Intl.DateTimeFormat('en-US', { weekday: 'short', timeZone: 'UTC' });

export function WeekStrip({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const today = useToday();
  return (
    <Row aria-label="Day" gap="none" role="radiogroup" style={styles.strip}>
      {listWeekDates(date, today).map((weekDate) => {
        const isSelected = weekDate === date;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={formatDay(weekDate)}
            key={weekDate}
            onPress={() => onChange(weekDate)}
            role="radio"
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              color={isSelected ? 'surface' : 'textMuted'}
              maxFontSizeMultiplier={1.15}
              variant="badge"
              weight="medium"
            >
              {weekDate === today ? 'Today' : weekdayFormat.format(new Date(weekDate))}
            </Text>
            <Text color={isSelected ? 'surface' : 'text'} variant="label">
              {Number(weekDate.slice(8))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.button,
    borderWidth: 1,
    padding: 3,
  },
  day: {
    alignItems: 'center',
    borderRadius: radii.input,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
  },
  selectedDay: { backgroundColor: colors.primary },
});
