import type { FieldValues } from 'react-hook-form';

import { type FieldProps, TextField } from '@/components/form';

type ContactFieldProps<Values extends FieldValues, Parsed> = Omit<FieldProps<Values, Parsed>, 'label'> & {
  onNext?: () => void;
};

export function EmailField<Values extends FieldValues, Parsed>(props: ContactFieldProps<Values, Parsed>) {
  return (
    <TextField
      autoCapitalize="none"
      keyboardType="email-address"
      label="E-mail"
      placeholder="For receipts and pick-up notices"
      {...props}
    />
  );
}

export function EmergencyContactField<Values extends FieldValues, Parsed>(
  props: ContactFieldProps<Values, Parsed>,
) {
  return (
    <TextField
      autoCapitalize="words"
      label="Emergency contact"
      placeholder="Name and phone number"
      {...props}
    />
  );
}
