import { OwnerDetailsScreen } from './OwnerDetailsScreen';
import { OwnersScreen } from './OwnersScreen';

export const ownerAdminScreens = {
  Owners: OwnersScreen,
  OwnerDetails: OwnerDetailsScreen,
};
