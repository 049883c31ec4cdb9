import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Connects a field to the value `name` of a react-hook-form `control`. */
export type FieldProps<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

export type Option<Value> = { value: Value; label: string };
