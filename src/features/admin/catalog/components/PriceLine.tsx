import { Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';

/** Reads as in "$249 for 30 days". */
export function PriceLine({ price, period }: { price: string; period: string }) {
  const { formatShortMoney } = useFormatters();
  return (
    <Text variant="title">
      {formatShortMoney(price)}
      <Text color="textMuted"> for {period}</Text>
    </Text>
  );
}
