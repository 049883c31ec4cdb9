import { AddOnEditorScreen } from './AddOnEditorScreen';
import { PlanDetailsScreen } from './PlanDetailsScreen';
import { PlanEditorScreen } from './PlanEditorScreen';
import { PlansScreen } from './PlansScreen';
import { QuestionEditorScreen } from './QuestionEditorScreen';
import { RoomEditorScreen } from './RoomEditorScreen';
import { RoomsScreen } from './RoomsScreen';
import { ServiceDetailsScreen } from './ServiceDetailsScreen';
import { ServiceEditorScreen } from './ServiceEditorScreen';
import { ServicesScreen } from './ServicesScreen';

export const catalogScreens = {
  Services: ServicesScreen,
  ServiceDetails: ServiceDetailsScreen,
  ServiceEditor: ServiceEditorScreen,
  AddOnEditor: AddOnEditorScreen,
  Plans: PlansScreen,
  PlanDetails: PlanDetailsScreen,
  PlanEditor: PlanEditorScreen,
  QuestionEditor: QuestionEditorScreen,
  Rooms: RoomsScreen,
  RoomEditor: RoomEditorScreen,
};
