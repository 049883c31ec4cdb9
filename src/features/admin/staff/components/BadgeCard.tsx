import { useMutation, useQuery } from '@tanstack/react-query';

import { Button, Card, Notice, QueryFallback } from '@/components/common';
import { DestructiveAction } from '@/components/modal';
import { useIdlePause } from '@/hooks/useIdlePause';
import { useLocation } from '@/hooks/useLocation';
import { useAdapters } from '@/providers/AdaptersContext';
import { getStaffBadgeOptions, regenerateStaffBadge } from '@/services/api';
import { queryClient } from '@/services/queryClient';

import { buildBadgeHtml } from '../badgeHtml';

import { BadgePreview } from './BadgePreview';

export function BadgeCard({ staffId }: { staffId: string }) {
  const { printHtml } = useAdapters();
  const location = useLocation();
  const path = { staff_id: staffId };
  const badgeOptions = getStaffBadgeOptions({ path });
  const badgeQuery = useQuery(badgeOptions);
  const printBadge = useMutation({
    mutationFn: (html: string) => printHtml(html),
    meta: { isReadOnly: true },
  });
  // Touches on the system's print dialog never reach the app, so they cannot count as activity.
  useIdlePause(printBadge.isPending);

  async function regenerateBadge() {
    const { data } = await regenerateStaffBadge({ path });
    // Replaces the revoked badge at once, so that it cannot be printed before the refetch ends.
    queryClient.setQueryData(badgeOptions.queryKey, data);
  }

  const badge = badgeQuery.data;
  if (!badge) return <QueryFallback query={badgeQuery} skeletonCount={1} />;
  return (
    <Card>
      <BadgePreview badge={badge} locationName={location.name} />
      {printBadge.isError && (
        <Notice message="The badge didn't print. Check the printer and try again." tone="error" />
      )}
      <Button
        icon="print-outline"
        label="Print badge"
        loading={printBadge.isPending}
        onPress={() => printBadge.mutate(buildBadgeHtml(badge, location.name))}
        size="compact"
      />
      <DestructiveAction
        confirmLabel="Yes, regenerate"
        icon="refresh"
        label="Regenerate badge"
        message="Do this when a badge is lost. The old one stops working at once, so print the new one next."
        onConfirm={regenerateBadge}
        title={`Make a new badge for ${badge.name}?`}
      />
    </Card>
  );
}
