import { Button, Column, Notice, Row, StatCard } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Timesheet } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { formatCount } from '@/utils/text';

type TotalCardsProps = { durationMin: number; tips: string; entryCount: number };

export function TotalCards({ durationMin, tips, entryCount }: TotalCardsProps) {
  const { formatMoney } = useFormatters();
  const { isWide } = useScreenSize();
  return (
    <Row align="stretch" wrap>
      <StatCard icon="time" label="Hours" tone="primary" value={formatDuration(durationMin)} />
      <StatCard icon="heart" label="Tips" tone="success" value={formatMoney(tips)} />
      {isWide && <StatCard icon="people" label="Shifts" tone="purple" value={String(entryCount)} />}
    </Row>
  );
}

export function ReviewNotice({ timesheet }: { timesheet: Timesheet }) {
  const navigation = useStackNavigation();
  const itemCount = timesheet.reviewEntries.length + timesheet.rejectedEvents.length;
  if (itemCount === 0) return null;
  return (
    <Notice
      action={
        <Button
          label="Review"
          onPress={() => navigation.navigate('TimesheetReview')}
          size="compact"
          variant="outline"
        />
      }
      message="Check before payroll."
      title={formatCount(itemCount, 'time needs review', 'times need review')}
      tone="warning"
    />
  );
}

export function TimesheetSummary({ timesheet }: { timesheet: Timesheet }) {
  return (
    <Column>
      <ReviewNotice timesheet={timesheet} />
      <TotalCards
        durationMin={timesheet.totalDurationMin}
        entryCount={timesheet.entries.length}
        tips={timesheet.totalTips}
      />
    </Column>
  );
}
