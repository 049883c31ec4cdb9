import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IllustratedMessage, Text } from '@/components/common';
import { spacing } from '@/constants';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { TimesheetEntry } from '@/services/api';
import { formatDay } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

import { EntryCard } from './EntryCard';

type EntryListProps = { entries: TimesheetEntry[]; header?: ReactElement };

export function NoEntriesMessage() {
  return (
    <IllustratedMessage
      illustration="empty"
      message="Choose other dates, or add a missed shift."
      title="No shifts on these dates"
    />
  );
}

/** Lists `entries`, which are sorted by start, under a heading for each day. */
export function EntryList({ entries, header }: EntryListProps) {
  const navigation = useStackNavigation();
  const { timezone } = useLocation();
  const getStartDate = (entry: TimesheetEntry) => getWallClock(entry.clockIn, timezone).date;

  function renderEntry(entry: TimesheetEntry, previousEntry?: TimesheetEntry) {
    const isFirstOfDay = !previousEntry || getStartDate(previousEntry) !== getStartDate(entry);
    return (
      <Column style={styles.item}>
        {isFirstOfDay && (
          <Text aria-level={2} role="heading" style={previousEntry && styles.laterHeading} variant="label">
            {formatDay(getStartDate(entry))}
          </Text>
        )}
        <EntryCard entry={entry} onPress={() => navigation.navigate('TimeEntryCorrection', { entry })} />
      </Column>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListEmptyComponent={NoEntriesMessage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => renderEntry(item, entries[index - 1])}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  item: { marginBottom: spacing.md },
  laterHeading: { marginTop: spacing.sm },
});
