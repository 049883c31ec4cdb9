import { Button, Notice } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Timesheet } from '@/services/api';
import { formatCount } from '@/utils/text';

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
