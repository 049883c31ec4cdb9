import { z } from 'zod';

import { Text } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { adjustVisitPrice, type BoardVisit, zPriceAdjustment } from '@/services/api';
import { decimalText, nullableDecimalText } from '@/utils/validation';

export function PriceAdjustmentSheet({ visit, onClose }: { visit: BoardVisit; onClose: () => void }) {
  const { currency } = useLocation();
  const { formatMoney } = useFormatters();
  const isAdjusted = visit.adjustedPrice !== null;
  const form = useRecordForm({
    schema: zPriceAdjustment.extend({
      price: isAdjusted ? nullableDecimalText : decimalText,
      reason: z.string().trim().pipe(zPriceAdjustment.shape.reason),
    }),
    defaultValues: { price: visit.adjustedPrice ?? '', reason: '' },
    onSubmit: (body) => adjustVisitPrice({ path: { visit_id: visit.id }, body }),
    onSuccess: onClose,
  });
  const usualPriceText =
    visit.servicePrice === null || visit.planName
      ? `${visit.planName} usually covers this visit.`
      : `${visit.serviceName} is usually ${formatMoney(visit.servicePrice)}.`;

  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save price" title="Adjust price">
      <Text color="textMuted">{usualPriceText} Add-ons and tax come on top.</Text>
      <TextField
        control={form.control}
        hint={isAdjusted ? 'Leave it empty to go back to the usual price.' : undefined}
        keyboardType="decimal-pad"
        label="New price"
        name="price"
        onNext={() => form.setFocus('reason')}
        suffix={currency}
      />
      <TextField control={form.control} hint="Only staff see it." label="Reason" name="reason" />
    </FormSheet>
  );
}
