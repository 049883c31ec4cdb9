import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { SearchSheet } from './SearchSheet';
import type { FieldProps, Option } from './types';

type SelectFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & {
  options: readonly Option<string>[];
  placeholder?: string;
  /** Treats `options` as suggestions: any text is accepted, and the value can be cleared to null. */
  allowCustomValue?: boolean;
};

/** A choice from a long list, made in a sheet with a search box. */
export function SelectField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
  placeholder = 'Choose',
  allowCustomValue = false,
}: SelectFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value: string) {
    setIsOpen(false);
    field.onChange(value);
    field.onBlur();
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} label={label}>
      <PickerButton
        icon={allowCustomValue ? 'search' : 'chevron-down'}
        invalid={fieldState.invalid}
        label={label}
        onClear={allowCustomValue ? () => field.onChange(null) : undefined}
        onPress={() => setIsOpen(true)}
        placeholder={placeholder}
        valueText={options.find((option) => option.value === field.value)?.label ?? field.value}
      />
      {isOpen && (
        <SearchSheet
          allowCustomValue={allowCustomValue}
          onClose={() => setIsOpen(false)}
          onSelect={handleSelect}
          options={options}
          selectedValue={field.value}
          title={label}
        />
      )}
    </FieldFrame>
  );
}
