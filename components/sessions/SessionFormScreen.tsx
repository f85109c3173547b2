import { useState, type ReactElement } from 'react';

import { FormLoader } from '@/components/common/form/FormLoader';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { buildNextDraft, loadSessionDraft } from '@/components/sessions/sessionDraft';
import { SessionForm } from '@/components/sessions/SessionForm';
import type { SavedSession } from '@/components/sessions/useSaveSession';
import type { WorkSession } from '@/domain/entities';

export function SessionFormScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'SessionForm'>): ReactElement {
  const { language } = useLocalizer();
  const [previous, setPrevious] = useState<WorkSession | null>(null);

  function leaveScreen({ session, payment }: SavedSession): void {
    const receipt = { sessionId: session.id, paymentId: payment?.id };
    if (params.contractId) navigation.goBack();
    else navigation.popTo('FarmerLedger', { farmerId: session.farmerId, receipt });
  }

  return (
    <FormLoader
      key={previous?.id}
      loadData={(ledger) =>
        previous
          ? buildNextDraft(ledger, params, previous, language)
          : loadSessionDraft(ledger, params, language)
      }
    >
      {(draft) => (
        <SessionForm
          draft={draft}
          onSaved={leaveScreen}
          onVoiceLog={(farmerId) => navigation.replace('VoiceLog', { farmerId })}
          onNext={setPrevious}
        />
      )}
    </FormLoader>
  );
}
