import { screen } from '@testing-library/react-native';

import { pickValue, pressControl, renderScreen } from '@/testing';

import { DateRangeControl } from './DateRangeControl';

const range = { startDate: '2027-01-11', endDate: '2027-01-11' };

async function openSheet() {
  const onChange = jest.fn();
  await renderScreen(() => <DateRangeControl onChange={onChange} range={range} />);
  await pressControl(/^Dates: Today/);
  return onChange;
}

test('a preset applies with one press', async () => {
  const onChange = await openSheet();

  await pressControl('Last week', 'radio');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

test('two dates make a custom range', async () => {
  const onChange = await openSheet();
  await pickValue('Start date', '2027-01-02');

  await pressControl('Show these dates');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-02', endDate: '2027-01-11' });
});

test('an end before the start is refused', async () => {
  const onChange = await openSheet();
  await pickValue('End date', '2027-01-02');

  await pressControl('Show these dates');

  expect(screen.getByText("The end date can't be before the start date.")).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
