import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { IllustratedMessage, QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useWallClock';
import { type DayLayout, getDayLayoutOptions, listDayAppointmentsOptions } from '@/services/api';
import { useIsOnline } from '@/stores/connectionStore';
import { formatDay } from '@/utils/dates';

import { CancelledAppointmentsButton } from '../components/CancelledAppointmentsButton';
import { DateSwitcher } from '../components/DateSwitcher';
import { DayAgenda } from '../components/DayAgenda';
import { TimeGrid } from '../components/TimeGrid';
import { buildDayColumns } from '../dayColumns';

export function AppointmentsScreen() {
  const navigation = useStackNavigation();
  const { isTablet } = useScreenSize();
  const isOnline = useIsOnline();
  const [date, setDate] = useState(useToday());
  const dayQuery = useQueries({
    queries: [getDayLayoutOptions({ query: { date } }), listDayAppointmentsOptions({ query: { date } })],
    combine: ([layout, bookings]) => ({
      data: layout.data && bookings.data && { layout: layout.data, bookings: bookings.data },
      error: layout.error ?? bookings.error,
      isFetching: layout.isFetching || bookings.isFetching,
      refetch: () => Promise.all([layout.refetch(), bookings.refetch()]),
    }),
  });
  const bookings = dayQuery.data?.bookings ?? [];
  const cancelledBookings = bookings.filter(({ status }) => status === 'cancelled');
  const visibleBookings = bookings.filter(({ status }) => status !== 'cancelled');

  return (
    <AdminScreen
      headerControls={
        cancelledBookings.length > 0 && <CancelledAppointmentsButton bookings={cancelledBookings} />
      }
      primaryAction={{
        label: 'Book appointment',
        icon: 'add',
        disabled: !isOnline,
        onPress: () => navigation.navigate('BookAppointment', { date }),
      }}
      scrollable={!isTablet}
      subtitle={formatDay(date)}
      title="Appointments"
    >
      <DateSwitcher date={date} inline={isTablet} onChange={setDate} />
      <QueryContent query={dayQuery}>
        {({ layout }) => {
          if (visibleBookings.length === 0) return <EmptyDay layout={layout} />;
          const columns = buildDayColumns(layout.staff, visibleBookings);
          if (isTablet) return <TimeGrid columns={columns} key={date} layout={layout} />;
          return <DayAgenda columns={columns} date={date} />;
        }}
      </QueryContent>
    </AdminScreen>
  );
}

function EmptyDay({ layout }: { layout: DayLayout }) {
  const isBookable = layout.date >= useToday() && layout.opensAt !== null;
  return (
    <IllustratedMessage
      illustration="empty"
      message={isBookable ? 'Book an appointment, or pick another day.' : 'Pick another day above.'}
      title={layout.opensAt ? 'Nothing booked' : 'Closed on this day'}
    />
  );
}
