import { type FieldValues, useController } from 'react-hook-form';

import { toggleItem } from '@/utils/lists';

import { FieldFrame } from './FieldFrame';
import { OptionGroup } from './OptionGroup';
import type { FieldProps, Option } from './types';

export const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

type MultiChoiceFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & {
  options: readonly Option<unknown>[];
};

type ChoiceFieldProps<Values extends FieldValues, Parsed> = MultiChoiceFieldProps<Values, Parsed> & {
  appearance?: 'buttons' | 'chips';
  /** Pressing the selected option sets the value to null. */
  clearable?: boolean;
};

export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  clearable = false,
  ...groupProps
}: ChoiceFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} label={label}>
      <OptionGroup<unknown>
        label={label}
        onPress={(value) => field.onChange(clearable && value === field.value ? null : value)}
        selectedValues={[field.value]}
        {...groupProps}
      />
    </FieldFrame>
  );
}

export function MultiChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: MultiChoiceFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} label={label}>
      <OptionGroup<unknown>
        appearance="chips"
        label={label}
        multiple
        onPress={(value) => field.onChange(toggleItem(field.value, value))}
        options={options}
        selectedValues={field.value}
      />
    </FieldFrame>
  );
}
