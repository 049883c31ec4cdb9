import { Badge, type BadgeProps, ListGroup, ListRow, Section, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import type { Refund } from '@/services/api';

const badgesByStatus = {
  succeeded: { label: 'Refunded', tone: 'pink' },
  pending: { label: 'Processing', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
} satisfies Record<Refund['status'], BadgeProps>;

export function RefundHistory({ refunds }: { refunds: Refund[] }) {
  const { formatMoney, formatDateTime } = useFormatters();
  if (refunds.length === 0) return null;
  return (
    <Section title="Refunds">
      <ListGroup>
        {refunds.map((refund) => (
          <ListRow
            key={refund.id}
            subtitle={formatDateTime(refund.createdAt)}
            title={formatMoney(refund.amount)}
            trailing={<Badge {...badgesByStatus[refund.status]} />}
          >
            <Text>{refund.reason}</Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
