import { StyleSheet } from 'react-native';

import { Column, ListGroup } from '@/components/common';
import { spacing } from '@/constants';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { joinDetails } from '@/utils/text';

import type { DayColumn } from '../dayColumns';

import { AgendaRow } from './AgendaRow';
import { ColumnHeading } from './ColumnHeading';

/** The phone's form of the time grid: one card for each column. */
export function DayAgenda({ columns, date }: { columns: DayColumn[]; date: string }) {
  const navigation = useStackNavigation();
  return columns.map((column) => (
    <Column aria-label={column.title} key={column.id} role="group">
      <ListGroup>
        <Column style={styles.heading}>
          <ColumnHeading column={column} date={date} />
        </Column>
        {column.entries.map(({ id, booking, description, roomName, start, end }) => (
          <AgendaRow
            booking={booking}
            description={joinDetails(description, roomName)}
            end={end}
            key={id}
            onPress={() => navigation.navigate('AppointmentDetails', { appointmentId: booking.id })}
            start={start}
          />
        ))}
      </ListGroup>
    </Column>
  ));
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
