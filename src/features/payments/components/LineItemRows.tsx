import { AmountRow } from '@/components/common';
import type { LineItem } from '@/services/api';

export function LineItemRows({ lineItems }: { lineItems: LineItem[] }) {
  return lineItems.map(({ description, amount }, index) => (
    <AmountRow
      amount={amount}
      color={Number(amount) < 0 ? 'success' : 'text'}
      key={index}
      label={description}
    />
  ));
}
