import { ListGroup, Section } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { LocationSettings } from '@/services/api';
import { formatTimeZone } from '@/utils/timeZones';

import { useRegionLabel } from '../hooks/useRegionLabel';
import { describeOpeningHours } from '../settingsText';

import { NameSheet } from './NameSheet';
import { CountrySheet, TimeZoneSheet } from './RegionSheets';
import { EditableSettingRow, SettingValueRow } from './SettingValueRow';

export function SalonSettings({ settings }: { settings: LocationSettings }) {
  const navigation = useStackNavigation();
  const country = useRegionLabel('countries', settings.country);
  const rowProps = { settings, tone: 'primary' } as const;
  return (
    <Section title="Salon">
      <ListGroup>
        <EditableSettingRow
          icon="storefront"
          sheet={NameSheet}
          title="Name"
          value={settings.name}
          {...rowProps}
        />
        <SettingValueRow
          icon="time"
          onPress={() => navigation.navigate('OpeningHours')}
          title="Opening hours"
          tone="primary"
          value={describeOpeningHours(settings.openingHours)}
        />
        <EditableSettingRow icon="flag" sheet={CountrySheet} title="Country" value={country} {...rowProps} />
        <EditableSettingRow
          icon="earth"
          sheet={TimeZoneSheet}
          title="Time zone"
          value={formatTimeZone(settings.timezone)}
          {...rowProps}
        />
      </ListGroup>
    </Section>
  );
}
