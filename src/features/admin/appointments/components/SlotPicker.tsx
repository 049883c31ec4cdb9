import { Button, Column, Notice, QueryContent, Section } from '@/components/common';
import { OptionGroup } from '@/components/form';
import { useToday } from '@/hooks/useWallClock';
import type { Unavailability } from '@/services/api';
import { addDays } from '@/utils/dates';

import type { SlotSelection } from '../hooks/useSlotSelection';

import { DateSwitcher } from './DateSwitcher';
import { FreeTimeGrid } from './FreeTimeGrid';

export function SlotPicker({ selection }: { selection: SlotSelection }) {
  const { date, staffId, skilledStaff, freeTimesQuery, slot, selectDate, selectStaffId, selectStart } =
    selection;
  const today = useToday();
  const staffOptions = skilledStaff.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {staffOptions.length > 1 && (
        <Section title="Staff member">
          <OptionGroup<string | undefined>
            appearance="chips"
            label="Staff member"
            onPress={selectStaffId}
            options={[{ value: undefined, label: 'Anyone' }, ...staffOptions]}
            selectedValues={[staffId]}
          />
        </Section>
      )}
      <Column>
        <DateSwitcher date={date} minimumDate={today} onChange={selectDate} />
        {freeTimesQuery.isEnabled ? (
          <QueryContent query={freeTimesQuery} skeletonCount={4}>
            {({ slots, unavailability }) =>
              unavailability ? (
                <NoFreeTimes onNextDay={() => selectDate(addDays(date, 1))} unavailability={unavailability} />
              ) : (
                <FreeTimeGrid onSelect={selectStart} selectedStart={slot?.start} slots={slots} />
              )
            }
          </QueryContent>
        ) : (
          <Notice message="Choose a service to see the free times." tone="primary" />
        )}
      </Column>
    </>
  );
}

type NoFreeTimesProps = { unavailability: Unavailability; onNextDay: () => void };

function NoFreeTimes({ unavailability: { reason, message }, onNextDay }: NoFreeTimesProps) {
  const dependsOnDay = reason !== 'no_staff' && reason !== 'no_room';
  return (
    <Notice
      action={
        dependsOnDay && <Button label="Next day" onPress={onNextDay} size="compact" variant="outline" />
      }
      announce
      message={message}
      title="No free times"
      tone="warning"
    />
  );
}
