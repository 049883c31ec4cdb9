import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row, Tabs } from '@/components/common';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { Timesheet } from '@/services/api';

import { EntryList, NoEntriesMessage } from './EntryList';
import { ReviewNotice } from './ReviewNotice';
import { StaffTotals } from './StaffTotals';
import { TimesheetSummary } from './TimesheetSummary';

const TAB_OPTIONS = [
  { value: 'entries', label: 'Shifts' },
  { value: 'totals', label: 'Per person' },
] as const;

export type TimesheetTab = (typeof TAB_OPTIONS)[number]['value'];

type TimesheetPanelsProps = {
  timesheet: Timesheet;
  tab: TimesheetTab;
  onTabChange: (tab: TimesheetTab) => void;
};

/** Entries and totals: side by side on a wide screen, and as two tabs on a phone. */
export function TimesheetPanels({ timesheet, tab, onTabChange }: TimesheetPanelsProps) {
  const { isWide } = useScreenSize();

  if (timesheet.totals.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <ReviewNotice timesheet={timesheet} />
        <NoEntriesMessage />
      </ScrollView>
    );
  }

  if (isWide) {
    return (
      <Column fill gap="screen">
        <TimesheetSummary timesheet={timesheet} />
        <Row align="stretch" fill gap="screen">
          <Column fill>
            <EntryList entries={timesheet.entries} />
          </Column>
          <Column fill>
            <StaffTotals timesheet={timesheet} />
          </Column>
        </Row>
      </Column>
    );
  }

  const header = (
    <Column>
      <TimesheetSummary timesheet={timesheet} />
      <Tabs onChange={onTabChange} options={TAB_OPTIONS} value={tab} />
    </Column>
  );
  if (tab === 'totals') return <StaffTotals header={header} timesheet={timesheet} />;
  return <EntryList entries={timesheet.entries} header={header} />;
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
