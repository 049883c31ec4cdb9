import { AmountRow } from '@/components/common';
import { isZeroAmount } from '@/utils/money';

export function TaxRow({ tax }: { tax: string }) {
  return isZeroAmount(tax) ? null : <AmountRow amount={tax} color="textMuted" label="Tax" />;
}
