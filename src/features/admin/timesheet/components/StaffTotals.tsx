import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Initials, ListGroup, ListRow, Section, Text } from '@/components/common';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Timesheet, TimesheetTotal } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

function getStatusText({ needsReview, hasOpenEntry }: TimesheetTotal): string | null {
  if (needsReview) return 'Needs review';
  return hasOpenEntry ? 'Still in' : null;
}

export function StaffTotals({ timesheet, header }: { timesheet: Timesheet; header?: ReactNode }) {
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const { isLarge } = useScreenSize();
  const { totals, startDate, endDate } = timesheet;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      <Section title="Totals per person">
        <ListGroup>
          {totals.map((total) => (
            <ListRow
              key={total.staff.id}
              leading={isLarge && <Initials name={total.staff.name} size={40} />}
              onPress={() =>
                navigation.navigate('StaffTimesheet', { staff: total.staff, range: { startDate, endDate } })
              }
              subtitle={joinDetails(`${formatMoney(total.tips)} tips`, getStatusText(total))}
              title={total.staff.name}
              trailing={<Text weight="bold">{formatDuration(total.durationMin)}</Text>}
            />
          ))}
        </ListGroup>
        {totals.some((total) => total.hasOpenEntry) && (
          <Text color="textMuted" variant="caption">
            A shift counts once it has an end time.
          </Text>
        )}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.md },
});
