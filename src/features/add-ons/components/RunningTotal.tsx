import { Column, Row, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import { isZeroAmount } from '@/utils/money';

export function RunningTotal({ readyAt, total }: { readyAt: string; total: string }) {
  const { formatMoney, formatTime } = useFormatters();
  const { taxRate } = useLocation();
  const includesTax = !isZeroAmount(taxRate) && !isZeroAmount(total);

  return (
    <Row accessible aria-live="polite">
      <Column fill>
        <Text color="textMuted">
          Ready around <Text weight="bold">{formatTime(readyAt)}</Text>
        </Text>
      </Column>
      <Column gap="none">
        <Text align="right" variant="heading">
          {formatMoney(total)}
        </Text>
        {includesTax && (
          <Text align="right" color="textMuted" variant="caption">
            with tax
          </Text>
        )}
      </Column>
    </Row>
  );
}
