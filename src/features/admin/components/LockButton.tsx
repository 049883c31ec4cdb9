import { Button } from '@/components/common';
import { resetSession } from '@/services/session';
import { useDeviceStore } from '@/stores/deviceStore';

export function LockButton() {
  const isKiosk = useDeviceStore((state) => state.binding?.role === 'kiosk');
  return (
    <Button
      icon="lock-closed-outline"
      label={isKiosk ? 'Back to kiosk' : 'Lock'}
      onPress={resetSession}
      size="compact"
      variant="outline"
    />
  );
}
