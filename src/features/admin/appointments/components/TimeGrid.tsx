import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Column, Row } from '@/components/common';
import { colors, spacing } from '@/constants';
import { useLocation } from '@/hooks/useLocation';
import { useClockTime, useToday } from '@/hooks/useWallClock';
import type { DayLayout } from '@/services/api';

import type { DayColumn } from '../dayColumns';
import { getMinuteOfDay, layOutBlocks, listGridHours, MINUTE_HEIGHT } from '../gridLayout';

import { ColumnHeading } from './ColumnHeading';
import { CurrentTimeLine, HourLines, TIME_AXIS_WIDTH } from './TimeAxis';
import { TimeGridBlock } from './TimeGridBlock';

const MIN_COLUMN_WIDTH = 164;
const MIN_LANE_WIDTH = 110;

/** A day with at least one appointment. It fills its parent and scrolls both ways. */
export function TimeGrid({ layout, columns }: { layout: DayLayout; columns: DayColumn[] }) {
  const { timezone } = useLocation();
  const isToday = layout.date === useToday();
  const currentMinute = getMinuteOfDay(useClockTime());
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  const gridColumns = columns.map((column) => {
    const blocks = layOutBlocks(column.entries, timezone);
    const width = Math.max(MIN_COLUMN_WIDTH, ...blocks.map(({ laneCount }) => laneCount * MIN_LANE_WIDTH));
    return { ...column, blocks, width };
  });
  const allBlocks = gridColumns.flatMap(({ blocks }) => blocks);
  const totalWidth = gridColumns.reduce((sum, { width }) => sum + width, TIME_AXIS_WIDTH);
  const hours = listGridHours(layout, allBlocks, timezone);
  const getOffset = (minute: number) => (minute - Math.min(...hours) * 60) * MINUTE_HEIGHT;

  function scrollToInitialTime() {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const minute = isToday ? currentMinute : Math.min(...allBlocks.map(({ startMinute }) => startMinute));
    const previousHour = Math.floor(minute / 60) - 1;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, getOffset(previousHour * 60)),
      animated: false,
    });
  }

  return (
    <Card style={styles.frame}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, width: totalWidth }} horizontal>
        <Column fill gap="none">
          <Row align="stretch" gap="none" style={styles.headings}>
            {gridColumns.map((column) => (
              <View key={column.id} style={[styles.column, styles.heading, { width: column.width }]}>
                <ColumnHeading column={column} date={layout.date} />
              </View>
            ))}
          </Row>
          <ScrollView nestedScrollEnabled onContentSizeChange={scrollToInitialTime} ref={scrollViewRef}>
            <View style={styles.body}>
              <HourLines hours={hours} />
              {isToday && hours.includes(Math.floor(currentMinute / 60)) && (
                <CurrentTimeLine top={getOffset(currentMinute)} />
              )}
              <Row align="stretch" gap="none" style={styles.columns}>
                {gridColumns.map(({ id, title, width, blocks }) => (
                  <View aria-label={title} key={id} role="group" style={[styles.column, { width }]}>
                    {blocks.map((block) => (
                      <TimeGridBlock block={block} key={block.entry.id} top={getOffset(block.startMinute)} />
                    ))}
                  </View>
                ))}
              </Row>
            </View>
          </ScrollView>
        </Column>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginBottom: spacing.screen, overflow: 'hidden', padding: 0 },
  headings: { borderBottomColor: colors.border, borderBottomWidth: 1, paddingLeft: TIME_AXIS_WIDTH },
  heading: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  column: { borderLeftColor: colors.border, borderLeftWidth: 1, flexGrow: 1 },
  body: { marginTop: -1 },
  columns: { ...StyleSheet.absoluteFill, left: TIME_AXIS_WIDTH },
});
