import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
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
          <SplitColumns
            left={
              <>
                <SalonSettings settings={settings} />
                <PaymentSettings settings={settings} />
              </>
            }
            right={
              <>
                <KioskSettings settings={settings} />
                <ExitKioskAction />
              </>
            }
          />
        )}
      </QueryContent>
    </AdminScreen>
  );
}
