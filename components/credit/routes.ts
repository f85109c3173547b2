import type { ScreenMap } from '@/components/common/navigation';

import { CreditDossierScreen } from './CreditDossierScreen';
import { DossierExportScreen } from './DossierExportScreen';
import { InterestRateFormScreen } from './InterestRateFormScreen';
import { LoanFormScreen } from './LoanFormScreen';

export type CreditRoutes = {
  CreditDossier: undefined;
  DossierExport: undefined;
  LoanForm: { loanId?: string } | undefined;
  InterestRateForm: undefined;
};

export const CREDIT_SCREENS: ScreenMap<CreditRoutes> = {
  CreditDossier: () => CreditDossierScreen,
  DossierExport: () => DossierExportScreen,
  LoanForm: () => LoanFormScreen,
  InterestRateForm: () => InterestRateFormScreen,
};
