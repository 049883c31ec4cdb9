import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/constants';
import { useToday } from '@/hooks/useWallClock';
import { joinDetails } from '@/utils/text';

import { type DateRange, findPreset, formatRange, listPresets, shiftRange } from '../dateRanges';

import { DateRangeSheet } from './DateRangeSheet';

type DateRangeControlProps = { range: DateRange; onChange: (range: DateRange) => void };

/** One line that steps through adjacent date ranges, with a sheet for choosing any other. */
export function DateRangeControl({ range, onChange }: DateRangeControlProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preset = findPreset(listPresets(useToday()), range);

  function handleSelect(selectedRange: DateRange) {
    setIsSheetOpen(false);
    onChange(selectedRange);
  }

  return (
    <Row gap="none" style={styles.control}>
      <IconButton
        color="primary"
        icon="chevron-back"
        label="Previous period"
        onPress={() => onChange(shiftRange(range, -1))}
      />
      <Touchable
        aria-label={`Dates: ${joinDetails(preset?.label, formatRange(range))}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Row gap="xs" style={styles.title}>
          <Text align="center" style={styles.label} weight="bold">
            {preset?.label ?? formatRange(range)}
          </Text>
          <Icon color="textMuted" name="chevron-down" size={16} />
        </Row>
        {preset && (
          <Text align="center" color="textMuted" variant="badge" weight="regular">
            {formatRange(range)}
          </Text>
        )}
      </Touchable>
      <IconButton
        color="primary"
        icon="chevron-forward"
        label="Next period"
        onPress={() => onChange(shiftRange(range, 1))}
      />
      {isSheetOpen && (
        <DateRangeSheet onClose={() => setIsSheetOpen(false)} onSelect={handleSelect} range={range} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.button,
    borderWidth: 1,
    padding: 2,
  },
  button: { alignItems: 'center', flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  title: { maxWidth: '100%', paddingLeft: spacing.sm },
  label: { flexShrink: 1 },
});
