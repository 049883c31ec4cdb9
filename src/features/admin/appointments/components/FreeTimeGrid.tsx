import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import type { Assignment } from '@/services/api';
import { getWallClock } from '@/utils/timeZones';

import { formatHour, getMinuteOfDay } from '../gridLayout';

const QUARTER_HOUR_MINUTES = [0, 15, 30, 45];

type FreeTimeGridProps = {
  slots: Assignment[];
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
};

/** One row for each hour that has a free time, with a gap for each quarter hour that is not free. */
export function FreeTimeGrid({ slots, selectedStart, onSelect }: FreeTimeGridProps) {
  const { timezone } = useLocation();
  const startsByMinute = new Map(
    slots.map(({ start }) => [getMinuteOfDay(getWallClock(start, timezone).time), start]),
  );
  const hours = new Set([...startsByMinute.keys()].map((minute) => Math.floor(minute / 60)));

  return (
    <Column aria-label="Free times" gap="sm" role="radiogroup">
      {[...hours].map((hour) => (
        <Row gap="sm" key={hour}>
          <Text
            aria-hidden
            color="textMuted"
            maxFontSizeMultiplier={1.1}
            style={styles.hour}
            variant="badge"
            weight="medium"
          >
            {formatHour(hour)}
          </Text>
          {QUARTER_HOUR_MINUTES.map((minute) => {
            const start = startsByMinute.get(hour * 60 + minute);
            return (
              <Column fill key={minute}>
                {start ? (
                  <TimeOption
                    onPress={() => onSelect(start)}
                    selected={start === selectedStart}
                    start={start}
                  />
                ) : (
                  <View style={styles.gapMark} />
                )}
              </Column>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

function TimeOption({ start, selected, onPress }: { start: string; selected: boolean; onPress: () => void }) {
  const time = useFormatters().formatTime(start);
  return (
    <Touchable
      aria-checked={selected}
      aria-label={time}
      onPress={onPress}
      role="radio"
      style={[styles.option, selected && styles.selected]}
    >
      {selected && <Icon color="primary" name="checkmark" size={14} />}
      <Text
        color={selected ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.15}
        variant="caption"
        weight={selected ? 'bold' : 'medium'}
      >
        {time.split(' ')[0]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hour: { width: 44 },
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  selected: { backgroundColor: colors.selectedBackground, borderColor: colors.primary, borderWidth: 2 },
  gapMark: { alignSelf: 'center', backgroundColor: colors.controlBorder, height: 2, width: 12 },
});
