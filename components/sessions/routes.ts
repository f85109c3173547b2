import type { ScreenMap } from '@/components/common/navigation';
import { SessionFormScreen } from '@/components/sessions/SessionFormScreen';
import type { BusinessDate } from '@/domain/dates';
import type { SessionSource, Unit } from '@/domain/entities';

/** `quantity` also stands for the duration of an hourly job. */
export type UncertainSessionField = 'farmerId' | 'implementId' | 'unit' | 'quantity' | 'rate' | 'date';

/** Values from voice, a scan or the timer, which the owner checks before saving. */
export interface SessionPrefill {
  source: Exclude<SessionSource, 'manual'> | 'timer';
  /** The pending transcript that saving the session deletes. */
  transcriptId?: string;
  /** A name that matched no farmer. It is offered as a new farmer. */
  farmerName?: string | null;
  /** `null` selects no implement; absent, the latest session's is selected. */
  implementId?: string | null;
  date?: BusinessDate | null;
  unit?: Unit | null;
  /** A canonical decimal. Unit `hour` takes `durationMinutes` instead. */
  quantity?: string | null;
  durationMinutes?: number | null;
  ratePaise?: number | null;
  note?: string | null;
  /** The form marks these until the owner changes them. */
  uncertainFields?: UncertainSessionField[];
}

export interface SessionFormParams {
  sessionId?: string;
  farmerId?: string;
  contractId?: string;
  prefill?: SessionPrefill;
}

export type SessionRoutes = {
  SessionForm: SessionFormParams | undefined;
};

export const SESSION_SCREENS: ScreenMap<SessionRoutes> = {
  SessionForm: () => SessionFormScreen,
};
