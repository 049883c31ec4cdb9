import { useState } from 'react';

import { Button, Card, Divider, Notice } from '@/components/common';
import type { Staff } from '@/services/api';

import { PinResetSheet } from './PinResetSheet';
import { StaffSummary } from './StaffSummary';

export function ProfileCard({ staff, onEdit }: { staff: Staff; onEdit: () => void }) {
  const [pinStatus, setPinStatus] = useState<'idle' | 'editing' | 'saved'>('idle');
  return (
    <Card>
      <StaffSummary staff={staff} />
      <Divider />
      <Button
        icon="create-outline"
        label="Edit name and skills"
        onPress={onEdit}
        size="compact"
        variant="soft"
      />
      <Button
        icon="keypad-outline"
        label="Reset PIN"
        onPress={() => setPinStatus('editing')}
        size="compact"
        variant="soft"
      />
      {pinStatus === 'saved' && <Notice message="The new PIN is ready to use." tone="success" />}
      {pinStatus === 'editing' && (
        <PinResetSheet
          onClose={() => setPinStatus('idle')}
          onSaved={() => setPinStatus('saved')}
          staff={staff}
        />
      )}
    </Card>
  );
}
