import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { Text } from '@/components/common';
import { ChoiceField, DateTimeField, FormSheet } from '@/components/form';
import { useLocation } from '@/hooks/useLocation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { recordClockEvent, type StaleEntry } from '@/services/api';
import { addDays, formatClockTime, formatDay } from '@/utils/dates';
import { getInstant, getWallClock } from '@/utils/timeZones';

// The time field has the request field's name, so that the server's errors appear under it.
const endTimeSchema = z.object({ date: z.string(), staleClockOut: z.string().min(1) });

type StaleEntrySheetProps = { staleEntry: StaleEntry; onClose: () => void };

/** Asks for the real end time of an entry whose clock-out was forgotten. */
export function StaleEntrySheet({ staleEntry, onClose }: StaleEntrySheetProps) {
  const { timezone } = useLocation();
  const start = getWallClock(staleEntry.clockIn, timezone);
  const form = useRecordForm({
    schema: endTimeSchema,
    defaultValues: { date: start.date, staleClockOut: '' },
    onSubmit: async ({ date, staleClockOut: time }) => {
      const staleClockOut = getInstant({ date, time }, timezone);
      await recordClockEvent({ body: { eventId: randomUUID(), action: 'out', staleClockOut } });
    },
    onSuccess: onClose,
  });
  const canEndNextDay = getWallClock(staleEntry.latestClockOut, timezone).date > start.date;
  const dateOptions = [
    { value: start.date, label: 'The same day' },
    { value: addDays(start.date, 1), label: 'The next day' },
  ];

  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save end time" title="When did you finish?">
      <Text color="textMuted">
        You clocked in on {formatDay(start.date)} at {formatClockTime(start.time)}. Your manager will confirm
        the time you enter.
      </Text>
      {canEndNextDay && <ChoiceField control={form.control} label="Day" name="date" options={dateOptions} />}
      <DateTimeField control={form.control} label="End time" mode="time" name="staleClockOut" />
    </FormSheet>
  );
}
