import { Badge, Row } from '@/components/common';

import { useClockQueueStore } from '../clockQueue';
import { formatQueuedCount } from '../clockText';

export function QueuedEventCount() {
  const eventCount = useClockQueueStore((state) => state.eventCount);
  if (eventCount === 0) return null;
  return (
    <Row role="status">
      <Badge icon="cloud-upload" label={formatQueuedCount(eventCount)} />
    </Row>
  );
}
