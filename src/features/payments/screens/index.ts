import { CardEntryScreen } from './CardEntryScreen';
import { PaymentScreen } from './PaymentScreen';

export const paymentScreens = {
  Payment: PaymentScreen,
  CardEntry: CardEntryScreen,
};
