import { useQuery } from '@tanstack/react-query';

import { QueryContent, Text } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { listDevicesOptions } from '@/services/api';

import { DeviceCard } from '../components/DeviceCard';

export function DevicesScreen() {
  const devicesQuery = useQuery(listDevicesOptions());
  return (
    <AdminScreen subtitle="Revoke one that is lost or no longer used" title="Devices" width="form">
      <QueryContent query={devicesQuery} skeletonCount={2}>
        {(devices) => devices.map((device) => <DeviceCard device={device} key={device.id} />)}
      </QueryContent>
      <Text align="center" color="textMuted" variant="caption">
        To add a device, open Wagdesk on it and sign in.
      </Text>
    </AdminScreen>
  );
}
