import { CheckMarkCard, Column, type IconName, IconTile } from '@/components/common';

import type { PaymentMethod } from '../hooks/usePaymentMethods';
import { formatCard } from '../paymentText';

import { RemoveCardButton } from './RemoveCardButton';

type PaymentMethodListProps = {
  methods: PaymentMethod[];
  selectedMethod: PaymentMethod;
  onSelect: (methodId: string) => void;
};

type PaymentMethodCardProps = { method: PaymentMethod; selected: boolean; onPress: () => void };

export function PaymentMethodList({ methods, selectedMethod, onSelect }: PaymentMethodListProps) {
  return (
    <>
      <Column aria-label="Payment method" role="radiogroup">
        {methods.map((method) => (
          <PaymentMethodCard
            key={method.id}
            method={method}
            onPress={() => onSelect(method.id)}
            selected={method.id === selectedMethod.id}
          />
        ))}
      </Column>
      {selectedMethod.kind === 'savedCard' && (
        <RemoveCardButton
          card={selectedMethod.card}
          key={selectedMethod.id}
          label={`Remove ${formatCard(selectedMethod.card)}`}
        />
      )}
    </>
  );
}

function PaymentMethodCard({ method, selected, onPress }: PaymentMethodCardProps) {
  const { icon, title, subtitle } = describeMethod(method);
  const tone = method.kind === 'desk' ? 'success' : 'primary';
  return (
    <CheckMarkCard
      leading={<IconTile fill={selected ? 'surface' : undefined} icon={icon} tone={tone} />}
      onPress={onPress}
      role="radio"
      selected={selected}
      subtitle={subtitle}
      title={title}
    />
  );
}

function describeMethod(method: PaymentMethod): { icon: IconName; title: string; subtitle: string } {
  if (method.kind === 'desk')
    return { icon: 'cash', title: 'Pay at the desk', subtitle: 'Cash or card terminal' };
  if (!method.card) return { icon: 'add', title: 'New card', subtitle: 'Credit or debit' };
  const subtitle = method.kind === 'savedCard' ? 'Saved card' : 'New card';
  return { icon: 'card', title: formatCard(method.card), subtitle };
}
