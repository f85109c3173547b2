import type { ScreenMap } from '@/components/common/navigation';

import { BighaSizeFormScreen } from './BighaSizeFormScreen';
import { LanguageSettingsScreen } from './LanguageSettingsScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { UpiIdFormScreen } from './UpiIdFormScreen';

export type SettingsRoutes = {
  LanguageSettings: undefined;
  ProfileForm: undefined;
  UpiIdForm: undefined;
  BighaSizeForm: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  LanguageSettings: () => LanguageSettingsScreen,
  ProfileForm: () => ProfileFormScreen,
  UpiIdForm: () => UpiIdFormScreen,
  BighaSizeForm: () => BighaSizeFormScreen,
};
