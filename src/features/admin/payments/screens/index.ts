import { PaymentsScreen } from './PaymentsScreen';

export const paymentAdminScreens = {
  Payments: PaymentsScreen,
};
