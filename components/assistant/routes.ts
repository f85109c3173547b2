import { AdvisorScreen } from '@/components/advisor/AdvisorScreen';
import { AuditScreen } from '@/components/audit/AuditScreen';
import type { ScreenMap } from '@/components/common/navigation';
import { ScannerScreen } from '@/components/scanner/ScannerScreen';
import { VoiceLogScreen } from '@/components/voice/VoiceLogScreen';

export type AssistantRoutes = {
  /** `farmerId` applies when the owner speaks no name. */
  VoiceLog: { farmerId?: string | null } | undefined;
  Scanner: undefined;
  Advisor: undefined;
  Audit: undefined;
};

export const ASSISTANT_SCREENS: ScreenMap<AssistantRoutes> = {
  VoiceLog: () => VoiceLogScreen,
  Scanner: () => ScannerScreen,
  Advisor: () => AdvisorScreen,
  Audit: () => AuditScreen,
};
