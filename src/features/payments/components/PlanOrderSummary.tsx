import { AmountRow, Card, Column } from '@/components/common';
import type { PaymentQuote } from '@/services/api';
import { isZeroAmount } from '@/utils/money';

export function PlanOrderSummary({ quote }: { quote: PaymentQuote }) {
  return (
    <Card muted>
      <Column gap="sm">
        {quote.lineItems.map(({ petId, petName, description, amount }) => (
          <AmountRow amount={amount} key={petId} label={`${description} for ${petName}`} />
        ))}
        {!isZeroAmount(quote.tax) && <AmountRow amount={quote.tax} color="textMuted" label="Tax" />}
      </Column>
    </Card>
  );
}
