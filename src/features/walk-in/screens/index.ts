import { WalkInScreen } from './WalkInScreen';

export const walkInScreens = {
  WalkIn: WalkInScreen,
};
