import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useToday } from '@/hooks/useWallClock';
import {
  type Assignment,
  type FreeTimes,
  getDayLayoutOptions,
  listFreeTimesOptions,
  listServicesOptions,
  type StaffColumn,
} from '@/services/api';

type SlotSelectionOptions = {
  /** No times are loaded until it is set. */
  serviceId: string | undefined;
  petId: string | undefined;
  /** The appointment being moved, whose own time counts as free. */
  appointmentId?: string;
  initialDate?: string;
};

export type SlotSelection = {
  date: string;
  /** Undefined for anyone who is free. */
  staffId: string | undefined;
  skilledStaff: StaffColumn[];
  freeTimesQuery: UseQueryResult<FreeTimes>;
  /** The selected time, for as long as the server lists it as free. */
  slot: Assignment | undefined;
  selectDate: (date: string) => void;
  selectStaffId: (staffId: string | undefined) => void;
  selectStart: (start: string) => void;
};

/** The state behind a `SlotPicker`: a staff member, a date from today on, and one of the free times. */
export function useSlotSelection({
  serviceId,
  petId,
  appointmentId,
  initialDate,
}: SlotSelectionOptions): SlotSelection {
  const today = useToday();
  const [selectedDate, selectDate] = useState(initialDate ?? today);
  const [selectedStaffId, selectStaffId] = useState<string>();
  const [selectedStart, selectStart] = useState<string>();
  const { data: services } = useQuery(listServicesOptions());
  const { data: layout } = useQuery(getDayLayoutOptions());

  const skillTag = services?.find(({ id }) => id === serviceId)?.skillTag;
  const skilledStaff = (layout?.staff ?? []).filter(
    ({ active, skillTags }) => active && skillTag && skillTags.includes(skillTag),
  );
  const staffId = skilledStaff.find(({ id }) => id === selectedStaffId)?.id;
  const date = selectedDate < today ? today : selectedDate;
  const freeTimesQuery = useQuery({
    ...listFreeTimesOptions({ query: { serviceId: serviceId ?? '', date, staffId, petId, appointmentId } }),
    enabled: serviceId !== undefined,
  });
  const slot = freeTimesQuery.data?.slots.find(({ start }) => start === selectedStart);

  return { date, staffId, skilledStaff, freeTimesQuery, slot, selectDate, selectStaffId, selectStart };
}
