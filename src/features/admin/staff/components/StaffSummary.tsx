import { Badge, Initials, ItemSummary, Row } from '@/components/common';
import { formatTag } from '@/features/admin/tags';
import { useFormatters } from '@/hooks/useFormatters';
import type { Staff } from '@/services/api';
import { joinDetails } from '@/utils/text';

export function StaffSummary({ staff }: { staff: Staff }) {
  return (
    <>
      <ItemSummary
        leading={<Initials name={staff.name} />}
        subtitle={joinDetails(...staff.skillTags.map(formatTag)) || 'No skills'}
        title={staff.name}
      />
      <Row>
        <StatusBadge staff={staff} />
      </Row>
    </>
  );
}

function StatusBadge({ staff }: { staff: Staff }) {
  const { formatTime } = useFormatters();
  if (!staff.active) return <Badge icon="pause-circle" label="Inactive" tone="warning" />;
  if (!staff.clockedInSince) return <Badge label="Not clocked in" tone="neutral" />;
  return <Badge icon="time" label={`In since ${formatTime(staff.clockedInSince)}`} tone="success" />;
}
