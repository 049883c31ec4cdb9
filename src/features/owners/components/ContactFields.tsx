import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { type FieldProps, FieldRow, TextField } from '@/components/form';
import type { OwnerInput } from '@/services/api';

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

type ContactValues = Pick<OwnerInput, 'firstName' | 'lastName' | 'phone' | 'email' | 'emergencyContact'>;

type ContactFieldsProps<Values extends ContactValues, Parsed> = {
  form: Pick<UseFormReturn<Values, unknown, Parsed>, 'control' | 'setFocus'>;
};

/** An owner's name and contacts, for registration at the kiosk and for staff. */
export function ContactFields<Values extends ContactValues, Parsed>({
  form: { control, setFocus },
}: ContactFieldsProps<Values, Parsed>) {
  const getFieldProps = (name: keyof ContactValues, nextName?: keyof ContactValues) => ({
    control,
    name: name as FieldPath<Values>,
    onNext: nextName && (() => setFocus(nextName as FieldPath<Values>)),
  });

  return (
    <>
      <FieldRow>
        <TextField autoCapitalize="words" label="First name" {...getFieldProps('firstName', 'lastName')} />
        <TextField autoCapitalize="words" label="Last name" {...getFieldProps('lastName', 'phone')} />
      </FieldRow>
      <TextField keyboardType="phone-pad" label="Phone" {...getFieldProps('phone', 'email')} />
      <EmailField {...getFieldProps('email', 'emergencyContact')} />
      <EmergencyContactField {...getFieldProps('emergencyContact')} />
    </>
  );
}
