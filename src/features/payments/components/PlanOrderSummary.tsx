import { AmountRow, Card, Column } from '@/components/common';
import type { PaymentQuote } from '@/services/api';

import { TaxRow } from './TaxRow';

export function PlanOrderSummary({ quote }: { quote: PaymentQuote }) {
  return (
    <Card muted>
      <Column gap="sm">
        {quote.lineItems.map(({ petId, petName, description, amount }) => (
          <AmountRow amount={amount} key={petId} label={`${description} for ${petName}`} />
        ))}
        <TaxRow tax={quote.tax} />
      </Column>
    </Card>
  );
}
