import type { StaticParamList } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { SheetHost } from '@/components/modal';
import { colors } from '@/constants';
import { addOnScreens } from '@/features/add-ons/screens';
import { appointmentScreens } from '@/features/admin/appointments/screens';
import { catalogScreens } from '@/features/admin/catalog/screens';
import { frontDeskScreens } from '@/features/admin/front-desk/screens';
import { DeskLockScreen } from '@/features/admin/front-desk/screens/DeskLockScreen';
import { importScreens } from '@/features/admin/import/screens';
import { ownerAdminScreens } from '@/features/admin/owners/screens';
import { paymentAdminScreens } from '@/features/admin/payments/screens';
import { AdminMenuScreen } from '@/features/admin/screens/AdminMenuScreen';
import { AdminUnlockScreen } from '@/features/admin/screens/AdminUnlockScreen';
import { settingsScreens } from '@/features/admin/settings/screens';
import { staffAdminScreens } from '@/features/admin/staff/screens';
import { timesheetScreens } from '@/features/admin/timesheet/screens';
import { checkInScreens } from '@/features/check-in/screens';
import { checkOutScreens } from '@/features/check-out/screens';
import { KioskHomeScreen } from '@/features/home/screens/KioskHomeScreen';
import { membershipScreens } from '@/features/memberships/screens';
import { ownerScreens } from '@/features/owners/screens';
import { paymentScreens } from '@/features/payments/screens';
import { petScreens } from '@/features/pets/screens';
import { setupScreens } from '@/features/setup/screens';
import { staffClockScreens } from '@/features/staff-clock/screens';
import { walkInScreens } from '@/features/walk-in/screens';

import { AdminLayout } from './AdminLayout';
import { KioskLayout } from './KioskLayout';

// Without the swipe gesture, Back goes only through buttons, which a payment in progress can remove.
const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};

export const setupStack = createNativeStackNavigator({
  screenOptions,
  layout: ({ children }) => <SheetHost>{children}</SheetHost>,
  screens: setupScreens,
});

export const kioskStack = createNativeStackNavigator({
  screenOptions,
  layout: ({ state, children }) => <KioskLayout isAtHome={state.index === 0}>{children}</KioskLayout>,
  screens: {
    Home: KioskHomeScreen,
    AdminUnlock: AdminUnlockScreen,
    ...ownerScreens,
    ...petScreens,
    ...checkInScreens,
    ...addOnScreens,
    ...walkInScreens,
    ...membershipScreens,
    ...checkOutScreens,
    ...paymentScreens,
    ...staffClockScreens,
  },
});

export const lockedDeskStack = createNativeStackNavigator({
  screenOptions,
  layout: ({ state, children }) => <KioskLayout isAtHome={state.index === 0}>{children}</KioskLayout>,
  screens: { DeskLock: DeskLockScreen, AdminUnlock: AdminUnlockScreen },
});

export const adminStack = createNativeStackNavigator({
  screenOptions,
  layout: ({ state, children }) => (
    <AdminLayout focusedScreen={state.routes[state.index]?.name} sectionScreen={state.routes[1]?.name}>
      {children}
    </AdminLayout>
  ),
  screens: {
    AdminMenu: AdminMenuScreen,
    ...frontDeskScreens,
    ...appointmentScreens,
    ...ownerAdminScreens,
    ...importScreens,
    ...paymentAdminScreens,
    ...timesheetScreens,
    ...staffAdminScreens,
    ...catalogScreens,
    ...settingsScreens,
  },
});

type AppParamList = StaticParamList<typeof setupStack> &
  StaticParamList<typeof kioskStack> &
  StaticParamList<typeof lockedDeskStack> &
  StaticParamList<typeof adminStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
