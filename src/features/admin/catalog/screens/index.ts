import { PlansScreen } from './PlansScreen';
import { RoomsScreen } from './RoomsScreen';
import { ServicesScreen } from './ServicesScreen';

export const catalogScreens = {
  Services: ServicesScreen,
  Plans: PlansScreen,
  Rooms: RoomsScreen,
};
