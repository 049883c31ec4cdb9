import type { FieldValues } from 'react-hook-form';

import { type FieldProps, MultiChoiceField, TextField } from '@/components/form';
import { petFieldLabels } from '@/features/pets/petText';
import { useLocation } from '@/hooks/useLocation';

const PET_FIELD_OPTIONS = Object.entries(petFieldLabels).map(([value, label]) => ({ value, label }));

export function PriceField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed> & { onNext: () => void },
) {
  const { currency } = useLocation();
  return <TextField keyboardType="decimal-pad" suffix={currency} {...props} />;
}

export function RequiredPetFieldsField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'label'>,
) {
  return (
    <MultiChoiceField
      hint="The kiosk asks the owner for any that are missing or expired."
      label="Required pet details"
      options={PET_FIELD_OPTIONS}
      {...props}
    />
  );
}
