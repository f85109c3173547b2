import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import type { FieldValues } from 'react-hook-form';

import { pinBaseVersions } from '@/db/pinnedVersions';

import type { IconAction } from '../action';
import { Banner } from '../Banner';
import { Button, type ButtonVariant } from '../Button';
import { Columns } from '../Columns';
import type { HeaderProps } from '../Header';
import { type Deletion, useDeletion } from '../hooks/useDeletion';
import { useLedger } from '../hooks/useLedger';
import { useLocalizer } from '../hooks/useLocalizer';
import { KeyboardScreen } from './KeyboardScreen';
import type { AppForm } from './useAppForm';
import { type SaveHandler, useFormSubmission } from './useFormSubmission';

interface FormScreenProps<Values extends FieldValues, Output> extends HeaderProps {
  form: AppForm<Values, Output>;
  children: ReactNode;
  onSave: SaveHandler<Output>;
  saveLabel?: string;
  saveVariant?: ButtonVariant;
  /** A second way to save, such as "Save and next". */
  secondarySave?: { label: string; onSave: SaveHandler<Output> };
  /** Puts a delete button in the header, in place of `headerAction`. */
  deletion?: Deletion & { leaveScreen?: () => void };
  /** Shown above the buttons, such as a live `FormTotal`. */
  summary?: ReactNode;
  /** Asks before leaving even if no field was changed: the values came from voice, a scan or a timer. */
  hasUnsavedPrefill?: boolean;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  children,
  onSave,
  saveLabel,
  saveVariant,
  secondarySave,
  deletion,
  summary,
  hasUnsavedPrefill,
  headerAction,
  ...headerProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const requestDeletion = useDeletion();
  const { submitForm, finishForm, failureMessage } = useFormSubmission(form, hasUnsavedPrefill);

  useLayoutEffect(() => pinBaseVersions(ledger), [ledger]);

  const deleteAction: IconAction | undefined = deletion && {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    onPress: async () => {
      if (await requestDeletion(deletion)) finishForm(deletion.leaveScreen);
    },
  };

  const footer = (
    <>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      {summary}
      <Columns minColumnWidth={100}>
        {secondarySave && (
          <Button
            variant="outline"
            label={secondarySave.label}
            onPress={() => submitForm(secondarySave.onSave)}
            className="grow"
          />
        )}
        <Button
          variant={saveVariant}
          label={saveLabel ?? t('common.save')}
          onPress={() => submitForm(onSave)}
          className="grow"
        />
      </Columns>
    </>
  );

  return (
    <KeyboardScreen {...headerProps} headerAction={deleteAction ?? headerAction} footer={footer}>
      {children}
    </KeyboardScreen>
  );
}
