import { IconTile, ItemSummary } from '@/components/common';
import { getRoomTypeAppearance } from '@/features/admin/tags';
import type { AdminService } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { PriceLine } from './PriceLine';
import { ResourceBadges } from './ResourceBadges';

export function ServiceSummary({ service }: { service: AdminService }) {
  const { name, price, durationMin, roomType, addOns } = service;
  return (
    <>
      <ItemSummary
        leading={<IconTile {...getRoomTypeAppearance(roomType)} />}
        subtitle={addOns.length > 0 ? formatCount(addOns.length, 'add-on') : 'No add-ons'}
        title={name}
      />
      <PriceLine period={formatDuration(durationMin)} price={price} />
      <ResourceBadges record={service} />
    </>
  );
}
