import { CheckOutConfirmationScreen } from './CheckOutConfirmationScreen';
import { CheckOutScreen } from './CheckOutScreen';

export const checkOutScreens = {
  CheckOut: CheckOutScreen,
  CheckOutConfirmation: CheckOutConfirmationScreen,
};
