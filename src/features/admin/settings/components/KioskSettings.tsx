import { ListGroup, Section } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { LocationSettings } from '@/services/api';

import { formatTimeout } from '../settingsText';

import { AdminPinSheet } from './AdminPinSheet';
import { IdleTimeoutSheet } from './IdleTimeoutSheet';
import { EditableSettingRow, SettingValueRow } from './SettingValueRow';
import { WaiverSheet } from './WaiverSheet';

export function KioskSettings({ settings }: { settings: LocationSettings }) {
  const navigation = useStackNavigation();
  const rowProps = { settings, tone: 'purple' } as const;
  return (
    <Section title="Kiosk">
      <ListGroup>
        <EditableSettingRow
          icon="document-text"
          sheet={WaiverSheet}
          title="Waiver"
          value="What new owners agree to"
          {...rowProps}
        />
        <EditableSettingRow
          icon="hourglass"
          sheet={IdleTimeoutSheet}
          title="Idle timeout"
          value={formatTimeout(settings.idleTimeoutSec)}
          {...rowProps}
        />
        <EditableSettingRow
          icon="keypad"
          sheet={AdminPinSheet}
          title="Admin PIN"
          value="Opens these screens"
          {...rowProps}
        />
        <SettingValueRow
          icon="tablet-portrait"
          onPress={() => navigation.navigate('Devices')}
          title="Devices"
          tone="purple"
          value="Kiosks and staff desks"
        />
      </ListGroup>
    </Section>
  );
}
