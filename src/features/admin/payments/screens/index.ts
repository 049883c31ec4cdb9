import { PaymentDetailsScreen } from './PaymentDetailsScreen';
import { PaymentsScreen } from './PaymentsScreen';

export const paymentAdminScreens = {
  Payments: PaymentsScreen,
  PaymentDetails: PaymentDetailsScreen,
};
