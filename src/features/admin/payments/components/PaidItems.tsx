import { AmountRow, Card, Column, Divider, Section, Text } from '@/components/common';
import { LineItemRows } from '@/features/payments/components/LineItemRows';
import { TaxRow } from '@/features/payments/components/TaxRow';
import type { PaymentDetails } from '@/services/api';
import { isZeroAmount } from '@/utils/money';

/** The line items of each pet, then the tax, tip and total. */
export function PaidItems({ payment }: { payment: PaymentDetails }) {
  const { lineItems, subtotal, tax, tip, amount } = payment;
  const petNamesById = new Map(lineItems.map(({ petId, petName }) => [petId, petName]));

  return (
    <Section title="Items">
      <Card>
        {[...petNamesById].map(([petId, petName]) => (
          <Column gap="xs" key={petId}>
            <Text weight="bold">{petName}</Text>
            <LineItemRows lineItems={lineItems.filter((lineItem) => lineItem.petId === petId)} />
          </Column>
        ))}
        <Divider />
        <Column gap="xs">
          {subtotal !== amount && <AmountRow amount={subtotal} color="textMuted" label="Subtotal" />}
          <TaxRow tax={tax} />
          {!isZeroAmount(tip) && <AmountRow amount={tip} color="textMuted" label="Tip" />}
          <AmountRow amount={amount} isTotal label="Total" />
        </Column>
      </Card>
    </Section>
  );
}
