import { type FieldValues, useController } from 'react-hook-form';

import { CheckMarkCard } from '@/components/common';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './types';

export function CheckboxField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <CheckMarkCard
        onPress={() => field.onChange(!field.value)}
        role="checkbox"
        selected={field.value}
        subtitle={hint}
        title={label}
      />
    </FieldFrame>
  );
}
