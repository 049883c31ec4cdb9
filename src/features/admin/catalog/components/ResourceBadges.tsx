import { Badge, Row } from '@/components/common';
import { formatTag } from '@/features/admin/tags';
import type { AdminAddOn, AdminService } from '@/services/api';

/** The skill and room type that a service or add-on needs, and why it cannot be assigned, if so. */
export function ResourceBadges({ record }: { record: AdminService | AdminAddOn }) {
  const { skillTag, roomType, warnings } = record;
  return (
    <Row gap="sm" wrap>
      {skillTag ? <Badge icon="person" label={formatTag(skillTag)} tone="neutral" /> : null}
      {roomType ? <Badge icon="grid" label={formatTag(roomType)} tone="neutral" /> : null}
      {warnings.map(({ code, message }) => (
        <Badge icon="alert-circle" key={code} label={message} tone="warning" />
      ))}
    </Row>
  );
}
