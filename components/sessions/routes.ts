import type { ScreenMap } from '@/components/common/navigation';

export type SessionRoutes = {
  SessionForm: { sessionId?: string; farmerId?: string; contractId?: string } | undefined;
};

export const SESSION_SCREENS: Partial<ScreenMap<SessionRoutes>> = {};
