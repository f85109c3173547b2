import type { ScreenMap } from '@/components/common/navigation';

import { BusinessSetupScreen } from './BusinessSetupScreen';
import { ChooseLanguageScreen } from './ChooseLanguageScreen';
import { FirstDownloadScreen } from './FirstDownloadScreen';
import { OnboardingCodeScreen } from './OnboardingCodeScreen';
import { OnboardingSignInScreen } from './OnboardingSignInScreen';

type SignedOutRoutes = {
  ChooseLanguage: undefined;
  OnboardingSignIn: undefined;
  OnboardingCode: { phone: string };
  BusinessSetup: undefined;
};

type SignedInRoutes = {
  FirstDownload: undefined;
  BusinessSetup: undefined;
};

export type OnboardingRoutes = SignedOutRoutes & SignedInRoutes;

export const SIGNED_OUT_ONBOARDING_SCREENS: ScreenMap<SignedOutRoutes> = {
  ChooseLanguage: () => ChooseLanguageScreen,
  OnboardingSignIn: () => OnboardingSignInScreen,
  OnboardingCode: () => OnboardingCodeScreen,
  BusinessSetup: () => BusinessSetupScreen,
};

export const SIGNED_IN_ONBOARDING_SCREENS: ScreenMap<SignedInRoutes> = {
  FirstDownload: () => FirstDownloadScreen,
  BusinessSetup: () => BusinessSetupScreen,
};
