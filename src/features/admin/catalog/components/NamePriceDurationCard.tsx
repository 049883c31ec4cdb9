import type { FieldPath, UseFormReturn } from 'react-hook-form';

import { FieldRow, FormCard, TextField } from '@/components/form';

import { PriceField } from './CatalogFields';

type CardValues = { name: string; price: string; durationMin: string };

type NamePriceDurationCardProps<Values extends CardValues, Parsed> = {
  form: Pick<UseFormReturn<Values, unknown, Parsed>, 'control' | 'setFocus'>;
};

/** The first card of the service form and of the add-on form. */
export function NamePriceDurationCard<Values extends CardValues, Parsed>({
  form: { control, setFocus },
}: NamePriceDurationCardProps<Values, Parsed>) {
  const namePath = 'name' as FieldPath<Values>;
  const pricePath = 'price' as FieldPath<Values>;
  const durationPath = 'durationMin' as FieldPath<Values>;

  return (
    <FormCard>
      <TextField control={control} label="Name" name={namePath} onNext={() => setFocus(pricePath)} />
      <FieldRow>
        <PriceField control={control} label="Price" name={pricePath} onNext={() => setFocus(durationPath)} />
        <TextField
          control={control}
          keyboardType="number-pad"
          label="Duration"
          name={durationPath}
          suffix="min"
        />
      </FieldRow>
    </FormCard>
  );
}
