import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import type { FieldProps } from './types';

type TextFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  InputProps & {
    /** Turns the return key into Next. */
    onNext?: () => void;
  };

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldFrame error={error?.message} hint={hint} label={label}>
      <Input
        invalid={error !== undefined}
        label={label}
        onBlur={onBlur}
        onChangeText={onChange}
        ref={ref}
        value={value ?? ''}
        {...(onNext && { onSubmitEditing: onNext, returnKeyType: 'next', submitBehavior: 'submit' })}
        {...inputProps}
      />
    </FieldFrame>
  );
}
