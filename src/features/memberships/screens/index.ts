import { MembershipCatalogScreen } from './MembershipCatalogScreen';
import { MembershipConfirmationScreen } from './MembershipConfirmationScreen';
import { MembershipGateScreen } from './MembershipGateScreen';
import { MembershipPetsScreen } from './MembershipPetsScreen';

export const membershipScreens = {
  MembershipCatalog: MembershipCatalogScreen,
  MembershipPets: MembershipPetsScreen,
  MembershipGate: MembershipGateScreen,
  MembershipConfirmation: MembershipConfirmationScreen,
};
