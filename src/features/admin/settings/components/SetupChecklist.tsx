import { useQuery } from '@tanstack/react-query';

import { Badge, type IconName, IconTile, ListGroup, ListRow } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getSetupChecklistOptions, type SetupChecklist as Checklist } from '@/services/api';

import { useIsManager } from '../../hooks/useAdminSections';

type SetupStep = { flag: keyof Checklist; screen: string; title: string; icon: IconName };

const STEPS = [
  { flag: 'hasOpeningHours', screen: 'Settings', title: 'Set your hours', icon: 'time' },
  { flag: 'hasRooms', screen: 'Rooms', title: 'Add a room', icon: 'grid' },
  { flag: 'hasStaff', screen: 'Staff', title: 'Add your staff', icon: 'id-card' },
  { flag: 'hasServices', screen: 'Services', title: 'Add a service', icon: 'cut' },
] as const satisfies SetupStep[];

/** What a new location still needs. Only a manager sees it, and only until every step is done. */
export function SetupChecklist() {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const { data: checklist } = useQuery({ ...getSetupChecklistOptions(), enabled: isManager });
  if (!isManager || !checklist || checklist.complete) return null;

  const doneCount = STEPS.filter(({ flag }) => checklist[flag]).length;
  return (
    <ListGroup>
      <ListRow title="Get ready to open" trailing={<Badge label={`${doneCount} of ${STEPS.length} done`} />} />
      {STEPS.map(({ flag, screen, title, icon }) => (
        <ListRow
          key={flag}
          leading={<IconTile icon={icon} size={40} tone={checklist[flag] ? 'success' : 'primary'} />}
          onPress={() => navigation.navigate(screen)}
          title={title}
          trailing={checklist[flag] && <Badge icon="checkmark" label="Done" tone="success" />}
        />
      ))}
    </ListGroup>
  );
}
