import { WalkInConfirmationScreen } from './WalkInConfirmationScreen';
import { WalkInDetailsScreen } from './WalkInDetailsScreen';
import { WalkInQuestionsScreen } from './WalkInQuestionsScreen';
import { WalkInRepeatScreen } from './WalkInRepeatScreen';
import { WalkInReviewScreen } from './WalkInReviewScreen';
import { WalkInScreen } from './WalkInScreen';
import { WalkInServiceScreen } from './WalkInServiceScreen';

export const walkInScreens = {
  WalkIn: WalkInScreen,
  WalkInService: WalkInServiceScreen,
  WalkInDetails: WalkInDetailsScreen,
  WalkInQuestions: WalkInQuestionsScreen,
  WalkInReview: WalkInReviewScreen,
  WalkInConfirmation: WalkInConfirmationScreen,
  WalkInRepeat: WalkInRepeatScreen,
};
