import type { DateTimePickerProps } from '@/adapters/types';
import { Button } from '@/components/common';
import { Sheet } from '@/components/modal';
import { colors, radii, sizes, spacing, textStyles } from '@/constants';
import { type CSSProperties, useState } from 'react';

export function DateTimePicker({
  mode,
  title,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // A time input has no 24:00.
  const [value, setValue] = useState(initialValue === '24:00' ? '00:00' : initialValue);
  const [isValid, setIsValid] = useState(true);
  const footer = <Button disabled={!isValid} label="Done" onPress={() => onConfirm(value)} />;

  return (
    <Sheet footer={footer} onClose={onCancel} title={title}>
      <input
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        defaultValue={value}
        max={maximumDate}
        onChange={({ target }) => {
          setValue(target.value);
          setIsValid(target.validity.valid);
        }}
        required
        style={inputStyle}
        type={mode}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  backgroundColor: colors.surface,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  boxSizing: 'border-box',
  color: colors.text,
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.label.fontSize,
  height: sizes.control,
  outlineColor: colors.primary,
  paddingInline: spacing.lg,
  width: '100%',
};
