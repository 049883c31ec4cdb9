import { OwnerImportScreen } from './OwnerImportScreen';

export const importScreens = {
  OwnerImport: OwnerImportScreen,
};
