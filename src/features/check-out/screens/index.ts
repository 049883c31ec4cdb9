import { CheckOutScreen } from './CheckOutScreen';

export const checkOutScreens = {
  CheckOut: CheckOutScreen,
};
