import { ChangeAddOnsScreen } from './ChangeAddOnsScreen';

export const addOnScreens = {
  ChangeAddOns: ChangeAddOnsScreen,
};
