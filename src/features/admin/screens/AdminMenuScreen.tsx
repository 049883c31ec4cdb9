import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { IconTile, ListGroup, ListRow } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useLocation } from '@/hooks/useLocation';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { LockButton } from '../components/LockButton';
import { SetupChecklist } from '../components/SetupChecklist';
import { useAdminSections } from '../hooks/useAdminSections';
import { useIsManager } from '../hooks/useIsManager';

/** The phone's form of the sidebar. Where the sidebar is showing, Today opens instead. */
export function AdminMenuScreen() {
  const navigation = useStackNavigation();
  const location = useLocation();
  const sections = useAdminSections();
  const isManager = useIsManager();
  const isFocused = useIsFocused();
  const { isWide } = useScreenSize();

  useEffect(() => {
    if (isWide && isFocused) navigation.navigate('Today');
  }, [isWide, isFocused, navigation]);

  // Staff open a desk for its board; on a phone, Back leads from there to this menu.
  useEffect(() => {
    if (!isManager) navigation.navigate('Today');
  }, [isManager, navigation]);

  if (isWide) return null;
  return (
    <AdminScreen
      footer={<LockButton />}
      subtitle={location.name}
      title={isManager ? 'Admin' : 'Front desk'}
      width="form"
    >
      <SetupChecklist />
      <ListGroup>
        {sections.map(({ screen, title, summary, icon, tone }) => (
          <ListRow
            key={screen}
            leading={<IconTile icon={icon} size={40} tone={tone} />}
            onPress={() => navigation.navigate(screen)}
            subtitle={summary}
            title={title}
          />
        ))}
      </ListGroup>
    </AdminScreen>
  );
}
