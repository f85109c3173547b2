import type { ReactElement } from 'react';

import type { IconAction } from '@/components/common/action';
import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import type { Deletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { buildDeletionHandlers } from '@/components/common/recordDeletion';
import type { SessionDraft } from '@/components/sessions/sessionDraft';
import { SessionFields } from '@/components/sessions/SessionFields';
import { createSessionSchema, type SessionOutput } from '@/components/sessions/sessionSchema';
import { SessionTotal } from '@/components/sessions/SessionTotal';
import { useSaveSession, type SavedSession } from '@/components/sessions/useSaveSession';
import type { WorkSession } from '@/domain/entities';

interface SessionFormProps {
  draft: SessionDraft;
  onSaved: (saved: SavedSession) => void;
  /** Called after "Save and next". */
  onNext: (previous: WorkSession) => void;
  onVoiceLog: (farmerId: string | null) => void;
}

export function SessionForm({ draft, onSaved, onNext, onVoiceLog }: SessionFormProps): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const { session, prefill } = draft;
  const form = useAppForm(createSessionSchema, draft.values);
  const saveSession = useSaveSession(session, prefill);
  // A timer or transcript stays stored until its session is saved, so leaving loses only a scanned prefill.
  const hasUnsavedPrefill = prefill?.source === 'scan';
  const needsReview = prefill !== undefined && prefill.source !== 'timer';

  async function saveAndLeave(output: SessionOutput): Promise<SaveResult | null> {
    const saved = await saveSession(output);
    return saved && { leaveScreen: () => onSaved(saved) };
  }

  async function saveAndStartNext(output: SessionOutput): Promise<SaveResult | null> {
    const saved = await saveSession(output);
    return saved && { message: t('sessions.form.savedNext'), leaveScreen: () => onNext(saved.session) };
  }

  // The voice log opens a new form, which would lose the link to a contract.
  const canDictate = prefill === undefined && draft.values.contractId === null;
  const voiceAction: IconAction = {
    icon: 'microphone',
    label: t('voice.title'),
    onPress: () => onVoiceLog(form.getValues('farmerId')),
  };

  const deletion: Deletion | null = session && {
    title: t('sessions.delete.title'),
    message: t('sessions.delete.message'),
    ...buildDeletionHandlers(ledger, 'workSession', session.id),
  };

  return (
    <FormScreen
      title={t(session ? 'sessions.edit' : 'sessions.new')}
      form={form}
      onSave={saveAndLeave}
      secondarySave={
        session ? undefined : { label: t('sessions.form.saveAndNext'), onSave: saveAndStartNext }
      }
      deletion={deletion ?? undefined}
      headerAction={canDictate ? voiceAction : undefined}
      summary={<SessionTotal form={form} />}
      hasUnsavedPrefill={hasUnsavedPrefill}
    >
      {needsReview && <Banner tone="warning" icon="eye-check-outline" message={t('sessions.form.review')} />}
      <SessionFields form={form} draft={draft} />
    </FormScreen>
  );
}
