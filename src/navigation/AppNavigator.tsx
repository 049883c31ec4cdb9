import { createStaticNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/features/session/components/ErrorBoundary';
import { useClockQueueReplay } from '@/features/staff-clock/hooks/useClockQueueReplay';
import { useLocationRefresh } from '@/hooks/useLocationRefresh';
import { useDeviceStore } from '@/stores/deviceStore';
import { recordActivity } from '@/stores/idleStore';
import { useSessionStore } from '@/stores/sessionStore';

import { adminStack, kioskStack, lockedDeskStack, setupStack } from './stacks';

const SetupNavigation = createStaticNavigation(setupStack);
const KioskNavigation = createStaticNavigation(kioskStack);
const LockedDeskNavigation = createStaticNavigation(lockedDeskStack);
const AdminNavigation = createStaticNavigation(adminStack);

function observeTouch(): boolean {
  recordActivity();
  return false;
}

export function AppNavigator() {
  const role = useDeviceStore((state) => state.binding?.role);
  const resetCount = useSessionStore((state) => state.resetCount);
  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.root}>
      {/* A navigation reset would be blocked by a form with unsaved changes; a new key cannot be. */}
      <ErrorBoundary key={resetCount}>
        {role ? <BoundNavigation isDesk={role === 'desk'} /> : <SetupNavigation />}
      </ErrorBoundary>
    </View>
  );
}

function BoundNavigation({ isDesk }: { isDesk: boolean }) {
  const sessionKind = useSessionStore((state) => state.session?.kind);
  useLocationRefresh();
  useClockQueueReplay();

  if (sessionKind === 'admin' || (isDesk && sessionKind === 'staff')) return <AdminNavigation />;
  return isDesk ? <LockedDeskNavigation /> : <KioskNavigation />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
