import { IconTile, ListGroup, ListRow } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useOwner } from '@/hooks/useOwner';
import type { Payment } from '@/services/api';
import { isZeroAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function ReceiptCard({ payment }: { payment: Payment }) {
  const { maskedEmail } = useOwner();
  const { formatMoney } = useFormatters();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={payment.method === 'cash' ? 'cash' : 'card'} size={44} tone="success" />}
        subtitle={joinDetails(
          payment.methodLabel,
          !isZeroAmount(payment.tip) && `${formatMoney(payment.tip)} tip included`,
        )}
        title={`Paid ${formatMoney(payment.amount)}`}
      />
      <ListRow
        leading={<IconTile icon={maskedEmail ? 'mail' : 'receipt'} size={44} />}
        subtitle={maskedEmail ? `On its way to ${maskedEmail}` : 'Ask our staff for a copy.'}
        title={`Receipt ${payment.receiptNumber}`}
      />
    </ListGroup>
  );
}
