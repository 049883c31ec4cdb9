import { Badge, Card, IconTile, ItemSummary, Row } from '@/components/common';
import { DestructiveAction } from '@/components/modal';
import { useFormatters } from '@/hooks/useFormatters';
import { type Device, revokeDevice } from '@/services/api';

import { ExitKioskAction } from './ExitKioskAction';

const roles = {
  kiosk: { label: 'Kiosk', icon: 'tablet-portrait', tone: 'primary' },
  desk: { label: 'Staff desk', icon: 'people', tone: 'purple' },
} as const;

export function DeviceCard({ device }: { device: Device }) {
  const { formatDateTime } = useFormatters();
  const { label, icon, tone } = roles[device.role];
  return (
    <Card>
      <ItemSummary
        leading={<IconTile icon={icon} tone={tone} />}
        subtitle={`Set up ${formatDateTime(device.createdAt)}`}
        title={device.name}
      />
      <Row aria-label={device.name} role="group">
        <Row fill gap="sm" wrap>
          <Badge label={label} tone={tone} />
          {device.isCurrent && <Badge label="This device" tone="success" />}
        </Row>
        {device.isCurrent ? (
          <ExitKioskAction />
        ) : (
          <DestructiveAction
            accessibilityLabel={`Revoke ${device.name}`}
            confirmLabel="Yes, revoke"
            icon="close-circle-outline"
            label="Revoke"
            message="It loses access at once. Setting it up again takes a manager's e-mail and password."
            onConfirm={() => revokeDevice({ path: { device_id: device.id } })}
            title={`Revoke ${device.name}?`}
          />
        )}
      </Row>
    </Card>
  );
}
