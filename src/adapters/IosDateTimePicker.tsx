import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common';
import { Sheet } from '@/components/modal';

import { buildPickerOptions, formatPickerValue } from './pickerValues';
import type { DateTimePickerProps } from './types';

export function IosDateTimePicker({
  mode,
  title,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const options = buildPickerOptions(mode, initialValue, maximumDate);
  const [selection, setSelection] = useState(options.value);
  const footer = <Button label="Done" onPress={() => onConfirm(formatPickerValue(mode, selection))} />;

  return (
    <Sheet footer={footer} onClose={onCancel} title={title}>
      <SystemDateTimePicker
        {...options}
        display="spinner"
        onValueChange={(_event, value) => setSelection(value)}
        style={styles.spinner}
        themeVariant="light"
        value={selection}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
