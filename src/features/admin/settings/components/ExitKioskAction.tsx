import { DestructiveAction } from '@/components/modal';
import { useAdapters } from '@/providers/AdaptersContext';
import { revokeDevice } from '@/services/api';
import { clearBinding } from '@/services/deviceBinding';
import { useDeviceStore } from '@/stores/deviceStore';

export function ExitKioskAction() {
  const { secureStorage } = useAdapters();
  const binding = useDeviceStore((state) => state.binding);
  if (!binding) return null;

  const unbindDevice = async () => {
    await revokeDevice({ path: { device_id: binding.id } });
    await clearBinding(secureStorage);
  };
  return (
    <DestructiveAction
      confirmLabel="Yes, exit kiosk"
      icon="log-out-outline"
      label="Exit kiosk"
      message={`This signs the device out of ${binding.location.name}. Setting it up again takes a manager's e-mail and password.`}
      onConfirm={unbindDevice}
      title="Exit kiosk on this device?"
    />
  );
}
