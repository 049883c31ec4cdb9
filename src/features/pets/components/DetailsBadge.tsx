import { Badge } from '@/components/common';

export function DetailsBadge({ isComplete }: { isComplete: boolean }) {
  return isComplete ? (
    <Badge icon="checkmark-circle" label="Complete" tone="success" />
  ) : (
    <Badge icon="alert-circle" label="Details missing" tone="warning" />
  );
}
