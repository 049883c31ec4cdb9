import { runInThisContext } from 'node:vm';

import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SheetHost } from '@/components/modal';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Jest hands tests a copy of `process.env`. Only a change of the real `TZ` reaches `Date` and `Intl`. */
const environment = runInThisContext('process').env;
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** What a person does with the system's picker. Android's dialog holds a selection until OK or a reopening. */
const systemPicker = Platform.select({
  ios: {
    getOptions: () => screen.UNSAFE_getByType(SystemDateTimePicker).props,
    select: (timestamp) => act(() => systemPicker.getOptions().onValueChange({}, new Date(timestamp))),
    confirm: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
  android: {
    getOptions: () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0],
    select: (timestamp) => (systemPicker.getOptions().value = new Date(timestamp)),
    confirm: () => systemPicker.getOptions().onValueChange({}, systemPicker.getOptions().value),
    cancel: () => systemPicker.getOptions().onDismiss(),
  },
});

/** Returns `YYYY-MM-DD HH:MM:SS` as the system picker shows it: in `timeZoneName`, or else the device's zone. */
function getDisplayedOption(optionName) {
  const options = systemPicker.getOptions();
  return options[optionName].toLocaleString('sv-SE', { timeZone: options.timeZoneName });
}

function renderPicker(overrides = {}) {
  const props = {
    mode: 'date',
    title: 'Birth date',
    initialValue: '2020-03-01',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />, { wrapper: SheetHost });
  return props;
}

function saveUnchanged(initialValue) {
  const { onConfirm } = renderPicker({ initialValue });
  systemPicker.confirm();
  screen.unmount();
  return onConfirm.mock.lastCall[0];
}

describe.each([
  { timeZone: 'Pacific/Auckland', offsetMinutes: -780 },
  { timeZone: 'America/Los_Angeles', offsetMinutes: 480 },
])('on a device in $timeZone', ({ timeZone, offsetMinutes }) => {
  beforeEach(() => {
    environment.TZ = timeZone;
    expect(new Date('2020-03-01').getTimezoneOffset()).toBe(offsetMinutes);
  });

  afterEach(() => {
    environment.TZ = originalTimeZone;
  });

  it('shows the initial date', () => {
    renderPicker({ initialValue: '2020-03-01' });

    expect(getDisplayedOption('value')).toContain('2020-03-01');
  });

  it('keeps a birth date that is saved twice', () => {
    expect(saveUnchanged(saveUnchanged('2020-03-01'))).toBe('2020-03-01');
  });

  it('shows the initial time', () => {
    renderPicker({ mode: 'time', initialValue: '02:30' });

    expect(getDisplayedOption('value')).toContain(' 02:30');
  });

  it('confirms the selected time', () => {
    const { onConfirm } = renderPicker({ mode: 'time', initialValue: '09:00' });

    systemPicker.select('2000-01-01T17:45:00Z');
    systemPicker.confirm();

    expect(onConfirm).toHaveBeenCalledWith('17:45');
  });

  it('offers the dates from 1900 up to maximumDate', () => {
    renderPicker({ maximumDate: '2027-01-09' });

    expect(getDisplayedOption('minimumDate')).toContain('1900-01-01');
    expect(getDisplayedOption('maximumDate')).toContain('2027-01-09');
  });
});

it.each(['1965-07-04', '2024-02-29', '2060-12-31'])('confirms the selected date %s', (date) => {
  const { onConfirm } = renderPicker();

  systemPicker.select(`${date}T12:00:00Z`);
  systemPicker.confirm();

  expect(onConfirm).toHaveBeenCalledWith(date);
});

it('shows the closing time 24:00 as midnight', () => {
  renderPicker({ mode: 'time', initialValue: '24:00' });

  expect(getDisplayedOption('value')).toContain(' 00:00');
});

it('keeps the selection when the idle timer re-renders the parent', () => {
  const props = renderPicker();
  const latestOnConfirm = jest.fn();

  systemPicker.select('2018-06-15T12:00:00Z');
  screen.rerender(<DateTimePicker {...props} onCancel={jest.fn()} onConfirm={latestOnConfirm} />);
  systemPicker.confirm();

  expect(latestOnConfirm).toHaveBeenCalledWith('2018-06-15');
});

it('discards the selection on cancel', () => {
  const { onConfirm, onCancel } = renderPicker();

  systemPicker.select('2018-06-15T12:00:00Z');
  systemPicker.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('shows a light spinner', () => {
    renderPicker();

    expect(systemPicker.getOptions()).toMatchObject({ display: 'spinner', themeVariant: 'light' });
  });
}

if (Platform.OS === 'android') {
  it('dismisses the dialog on unmount', () => {
    renderPicker({ mode: 'time', initialValue: '09:00' });

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });

  it('ignores the dismissal that follows an unmount', () => {
    const { onCancel } = renderPicker();

    screen.unmount();
    systemPicker.cancel();

    expect(onCancel).not.toHaveBeenCalled();
  });

  it('cancels when the dialog cannot open', () => {
    const { onCancel } = renderPicker();

    systemPicker.getOptions().onError(new Error('Not attached to an Activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
