import { PetEditorScreen } from './PetEditorScreen';
import { PetListScreen } from './PetListScreen';

export const petScreens = {
  PetList: PetListScreen,
  PetEditor: PetEditorScreen,
};
