import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, ErrorNotice, IconTile, ListGroup, ListRow, QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getLocationSettingsOptions, getSetupChecklistOptions, type OpeningHours } from '@/services/api';

import { DayHoursSheet } from '../components/DayHoursSheet';
import { type Weekday, WEEKDAYS } from '../openingHours';
import { saveSettings } from '../saveSettings';
import { formatHours } from '../settingsText';

type DayRowProps = { name: string; hours: OpeningHours | undefined; onPress: () => void };

export function OpeningHoursScreen() {
  const settingsQuery = useQuery(getLocationSettingsOptions());
  const { data: checklist } = useQuery(getSetupChecklistOptions());
  const [editedDay, setEditedDay] = useState<Weekday | null>(null);
  const unconfirmedHours = checklist?.hasOpeningHours === false && settingsQuery.data?.openingHours;

  return (
    <AdminScreen
      footer={unconfirmedHours && <ConfirmHoursButton openingHours={unconfirmedHours} />}
      subtitle="When you take bookings and walk-ins"
      title="Opening hours"
      width="form"
    >
      <QueryContent query={settingsQuery}>
        {({ openingHours }) => (
          <>
            <ListGroup>
              {WEEKDAYS.map((day) => (
                <DayRow
                  hours={openingHours.find(({ weekday }) => weekday === day.weekday)}
                  key={day.weekday}
                  name={day.name}
                  onPress={() => setEditedDay(day)}
                />
              ))}
            </ListGroup>
            {editedDay && (
              <DayHoursSheet day={editedDay} onClose={() => setEditedDay(null)} openingHours={openingHours} />
            )}
          </>
        )}
      </QueryContent>
    </AdminScreen>
  );
}

function DayRow({ name, hours, onPress }: DayRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={hours ? 'sunny' : 'moon'} size={40} tone={hours ? 'warning' : 'neutral'} />}
      onPress={onPress}
      subtitle={hours ? formatHours(hours) : 'Closed'}
      title={name}
    />
  );
}

/** Saves a new location's default hours as they are, which completes that step of the setup checklist. */
function ConfirmHoursButton({ openingHours }: { openingHours: OpeningHours[] }) {
  const navigation = useStackNavigation();
  const confirmHours = useMutation({ mutationFn: saveSettings });
  return (
    <>
      <ErrorNotice error={confirmHours.error} />
      <Button
        icon="checkmark"
        label="Keep these hours"
        loading={confirmHours.isPending}
        onPress={() => confirmHours.mutate({ openingHours }, { onSuccess: navigation.goBack })}
      />
    </>
  );
}
