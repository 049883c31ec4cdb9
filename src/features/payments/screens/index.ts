import { PaymentScreen } from './PaymentScreen';

export const paymentScreens = {
  Payment: PaymentScreen,
};
