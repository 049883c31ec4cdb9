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
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet footer={<Button label="Done" onPress={() => onConfirm(value)} />} onClose={onCancel} title={title}>
      <SystemDateTimePicker
        {...buildPickerOptions(mode, value, maximumDate)}
        display="spinner"
        onValueChange={(_event, selection) => setValue(formatPickerValue(mode, selection))}
        style={styles.spinner}
        themeVariant="light"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
