import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import { buildPickerOptions, formatPickerValue } from './pickerValues';
import type { DateTimePickerProps } from './types';

/** Opens the system dialog once per mount, because each further `open` call resets its selection. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [options] = useState(() => buildPickerOptions(mode, initialValue, maximumDate));
  const reportResult = useEffectEvent((selection: Date | null) => {
    if (selection) onConfirm(formatPickerValue(options.mode, selection));
    else onCancel();
  });

  useEffect(() => {
    let isMounted = true;
    function handleClose(selection: Date | null) {
      if (isMounted) reportResult(selection);
    }

    DateTimePickerAndroid.open({
      ...options,
      // The default calendar hides its year list behind the header, so people page through months.
      display: 'spinner',
      onValueChange: (_event, selection) => handleClose(selection),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(options.mode);
    };
  }, [options]);

  return null;
}
