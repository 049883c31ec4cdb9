import { AddLocationScreen } from './AddLocationScreen';
import { ChooseLocationScreen } from './ChooseLocationScreen';
import { NameDeviceScreen } from './NameDeviceScreen';
import { SignInScreen } from './SignInScreen';

export const setupScreens = {
  SignIn: SignInScreen,
  ChooseLocation: ChooseLocationScreen,
  AddLocation: AddLocationScreen,
  NameDevice: NameDeviceScreen,
};
