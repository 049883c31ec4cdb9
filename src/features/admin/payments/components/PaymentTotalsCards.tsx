import { Column, Row, StatCard, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import type { PaymentTotals } from '@/services/api';
import { isZeroAmount } from '@/utils/money';
import { formatCount, formatNameList } from '@/utils/text';

import { paymentMethods } from '../paymentDisplay';

/** What was taken after refunds, in all and by each method. */
export function PaymentTotalsCards({ totals }: { totals: PaymentTotals }) {
  const { formatMoney } = useFormatters();
  if (totals.paymentCount === 0 && isZeroAmount(totals.refundedAmount)) return null;

  const describeAmount = (amount: string, name: string) =>
    isZeroAmount(amount) ? '' : `${formatMoney(amount)} in ${name}`;
  const inclusions = formatNameList(
    [describeAmount(totals.tips, 'tips'), describeAmount(totals.tax, 'tax')].filter(Boolean),
  );
  const refunds = describeAmount(totals.refundedAmount, 'refunds');
  const clauses = [
    formatCount(totals.paymentCount, 'payment'),
    inclusions && `including ${inclusions}`,
    refunds && `less ${refunds}`,
  ];

  return (
    <Column gap="sm">
      <Row align="stretch" gap="sm" wrap>
        <StatCard icon="wallet" label="Total taken" tone="success" value={formatMoney(totals.netAmount)} />
        {totals.methods.map(({ method, netAmount }) => (
          <StatCard key={method} value={formatMoney(netAmount)} {...paymentMethods[method]} />
        ))}
      </Row>
      <Text color="textMuted" variant="caption">
        {clauses.filter(Boolean).join(', ')}.
      </Text>
    </Column>
  );
}
