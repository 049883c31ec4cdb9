import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { Pane, Panes } from '@/features/admin/catalog/components/Panes';
import { getLocationSettingsOptions } from '@/services/api';

import { ExitKioskAction } from '../components/ExitKioskAction';
import { KioskSettings } from '../components/KioskSettings';
import { PaymentSettings } from '../components/PaymentSettings';
import { SalonSettings } from '../components/SalonSettings';

export function SettingsScreen() {
  const settingsQuery = useQuery(getLocationSettingsOptions());
  return (
    <AdminScreen subtitle="For every device at this location" title="Settings">
      <QueryContent query={settingsQuery}>
        {(settings) => (
          <Panes>
            <Pane>
              <SalonSettings settings={settings} />
              <PaymentSettings settings={settings} />
            </Pane>
            <Pane>
              <KioskSettings settings={settings} />
              <ExitKioskAction />
            </Pane>
          </Panes>
        )}
      </QueryContent>
    </AdminScreen>
  );
}
