import { OwnerLookupScreen } from './OwnerLookupScreen';
import { OwnerVerificationScreen } from './OwnerVerificationScreen';
import { PassScanScreen } from './PassScanScreen';
import { ProfileCompletionScreen } from './ProfileCompletionScreen';
import { RegistrationScreen } from './RegistrationScreen';

export const ownerScreens = {
  OwnerLookup: OwnerLookupScreen,
  PassScan: PassScanScreen,
  OwnerVerification: OwnerVerificationScreen,
  ProfileCompletion: ProfileCompletionScreen,
  Registration: RegistrationScreen,
};
