import type { ScreenMap } from '@/components/common/navigation';
import { FarmerImportScreen } from '@/components/farmerImport/FarmerImportScreen';
import { NotebookEntryScreen } from '@/components/farmerImport/NotebookEntryScreen';

export type FarmerImportRoutes = {
  NotebookEntry: undefined;
  FarmerImport: undefined;
};

export const FARMER_IMPORT_SCREENS: ScreenMap<FarmerImportRoutes> = {
  NotebookEntry: () => NotebookEntryScreen,
  FarmerImport: () => FarmerImportScreen,
};
