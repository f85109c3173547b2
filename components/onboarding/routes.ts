import type { ScreenMap } from '@/components/common/navigation';

import { BusinessSetupScreen } from './BusinessSetupScreen';
import { ChooseLanguageScreen } from './ChooseLanguageScreen';

export type OnboardingRoutes = {
  ChooseLanguage: undefined;
  BusinessSetup: undefined;
};

export const ONBOARDING_SCREENS: ScreenMap<OnboardingRoutes> = {
  ChooseLanguage: () => ChooseLanguageScreen,
  BusinessSetup: () => BusinessSetupScreen,
};
