import type { ColorName } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

import { Column, Row } from './Stacks';
import { Text } from './Text';

type AmountRowProps = { label: string; amount: string; color?: ColorName; isTotal?: boolean };

export function AmountRow({ label, amount, color, isTotal = false }: AmountRowProps) {
  const { formatMoney } = useFormatters();
  return (
    <Row accessible align={isTotal ? 'center' : 'flex-start'}>
      <Column fill>
        <Text color={color} variant={isTotal ? 'label' : 'body'}>
          {label}
        </Text>
      </Column>
      <Text color={color} variant={isTotal ? 'title' : 'body'} weight={isTotal ? 'bold' : 'medium'}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}
