import { useQuery } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';

import { ErrorNotice, Skeleton } from '@/components/common';
import { CheckboxField, DateTimeField, FieldRow, SelectField, TextField } from '@/components/form';
import { useToday } from '@/hooks/useWallClock';
import { listStaffOptions } from '@/services/api';

import type { EntryFormValues } from '../entryForm';

type FieldsProps<Parsed> = { control: Control<EntryFormValues, unknown, Parsed> };

export function StaffField<Parsed>({ control }: FieldsProps<Parsed>) {
  const { data: staffMembers, error, refetch } = useQuery(listStaffOptions());
  if (!staffMembers)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton cardCount={1} />;
  const options = staffMembers.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField control={control} label="Staff member" name="staffId" options={options} />;
}

type EntryFieldsProps<Parsed> = FieldsProps<Parsed> & { isStartOptional?: boolean; isEndOptional: boolean };

export function EntryFields<Parsed>({
  control,
  isStartOptional = false,
  isEndOptional,
}: EntryFieldsProps<Parsed>) {
  const today = useToday();
  const [clockIn, clockOut, endsNextDay] = useWatch({
    control,
    name: ['clockIn', 'clockOut', 'endsNextDay'],
  });
  const mayEndNextDay = clockIn !== null && clockOut !== null && clockOut <= clockIn;

  return (
    <>
      <DateTimeField control={control} label="Date" maximumDate={today} name="date" />
      <FieldRow>
        <DateTimeField
          clearable={isStartOptional}
          control={control}
          label="Start time"
          mode="time"
          name="clockIn"
        />
        <DateTimeField
          clearable={isEndOptional}
          control={control}
          hint={isEndOptional ? 'Empty if still working' : undefined}
          label="End time"
          mode="time"
          name="clockOut"
        />
      </FieldRow>
      {(endsNextDay || mayEndNextDay) && (
        <CheckboxField
          control={control}
          hint="For a shift that ran past midnight"
          label="Ends the next day"
          name="endsNextDay"
        />
      )}
      <TextField
        control={control}
        hint="Kept in the shift's history and in the export."
        label="Reason"
        name="reason"
      />
    </>
  );
}
