import { useState } from 'react';

import { AmountRow, Button, Card, Column, Divider, Section, Text } from '@/components/common';
import { LineItemRows } from '@/features/payments/components/LineItemRows';
import { TaxRow } from '@/features/payments/components/TaxRow';
import type { BoardVisit, Quote } from '@/services/api';
import { isZeroAmount } from '@/utils/money';

import { DeskCheckOutSheet } from './DeskCheckOutSheet';
import { PriceAdjustmentSheet } from './PriceAdjustmentSheet';

export function ChargesSection({ visit, quote }: { visit: BoardVisit; quote: Quote }) {
  const [openSheet, setOpenSheet] = useState<'price' | 'checkOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isPaymentDue = !isZeroAmount(quote.total);

  return (
    <Section title="Charges">
      <Card>
        <Column gap="sm">
          <LineItemRows lineItems={quote.lineItems} />
          <TaxRow tax={quote.tax} />
        </Column>
        <Divider />
        <AmountRow amount={quote.total} isTotal label="Total due" />
        {isPaymentDue ? (
          <Text color="textMuted" variant="caption">
            The owner pays at the kiosk, under Check out.
          </Text>
        ) : (
          <Button
            icon="log-out"
            label="Check out"
            onPress={() => setOpenSheet('checkOut')}
            size="compact"
            variant="soft"
          />
        )}
        <Button
          icon="pricetag-outline"
          label="Adjust price"
          onPress={() => setOpenSheet('price')}
          size="compact"
          variant="soft"
        />
      </Card>
      {openSheet === 'price' && <PriceAdjustmentSheet onClose={closeSheet} visit={visit} />}
      {openSheet === 'checkOut' && <DeskCheckOutSheet onClose={closeSheet} visit={visit} />}
    </Section>
  );
}
