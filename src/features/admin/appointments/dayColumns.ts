import type { Booking, StaffColumn } from '@/services/api';

/** An uninterrupted interval of one appointment with one staff member, or with none. */
export type ScheduleEntry = {
  id: string;
  booking: Booking;
  staffId: string | null;
  description: string;
  roomName: string | undefined;
  start: string;
  end: string;
};

export type DayColumn = {
  id: string;
  title: string;
  /** Null for the column of services that need no staff member. */
  staff: StaffColumn | null;
  entries: ScheduleEntry[];
};

/** Groups `bookings` by staff member, each column in order of time. */
export function buildDayColumns(staffColumns: StaffColumn[], bookings: Booking[]): DayColumn[] {
  const entries = bookings
    .flatMap(buildEntries)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));

  return [...staffColumns, null]
    .map((staff) => ({
      id: staff?.id ?? 'unstaffed',
      title: staff?.name ?? 'No staff needed',
      staff,
      entries: entries.filter(({ staffId }) => staffId === (staff?.id ?? null)),
    }))
    .filter((column) => column.staff?.active || column.entries.length > 0);
}

/** An add-on extends the entry that it directly follows with the same staff member; any other is its own. */
function buildEntries(booking: Booking): ScheduleEntry[] {
  const entries: ScheduleEntry[] = [];
  const assignments = [{ ...booking, name: booking.service.name }, ...booking.addOns];
  for (const { id, name, staffId, room, start, end } of assignments) {
    const precedingEntry = entries.find(
      (entry) => entry.staffId === staffId && Date.parse(entry.end) === Date.parse(start),
    );
    if (precedingEntry) {
      precedingEntry.description += ` + ${name}`;
      precedingEntry.end = end;
    } else {
      entries.push({ id, booking, staffId, description: name, roomName: room?.name, start, end });
    }
  }
  return entries;
}
