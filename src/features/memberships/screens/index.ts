import { MembershipCatalogScreen } from './MembershipCatalogScreen';
import { MembershipConfirmationScreen } from './MembershipConfirmationScreen';

export const membershipScreens = {
  MembershipCatalog: MembershipCatalogScreen,
  MembershipConfirmation: MembershipConfirmationScreen,
};
