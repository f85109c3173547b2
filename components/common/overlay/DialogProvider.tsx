import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { DetailRow } from '../DetailRow';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useLocalizer } from '../hooks/useLocalizer';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { AppModal } from './AppModal';
import { useDeferredAction } from './useDeferredAction';

export interface DialogOptions {
  title: string;
  message?: string;
  /** The fields of the record that the dialog asks about. */
  details?: { label: string; value: string }[];
  confirmLabel: string;
  /** Defaults to "Cancel". `null` leaves only the confirm button. */
  cancelLabel?: string | null;
  icon?: IconName;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: DialogOptions) => Promise<boolean>;

const DialogContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves with the answer once the dialog is hidden. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(DialogContext, 'DialogContext');
}

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const [options, setOptions] = useState<DialogOptions | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);
  const { closeThenRun, runDeferredAction } = useDeferredAction(() => setIsOpen(false));

  const requestConfirmation = useCallback<RequestConfirmation>((nextOptions) => {
    // A second request while a dialog is open comes from a double tap.
    if (resolveRef.current) return Promise.resolve(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    setIsOpen(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    closeThenRun(() => {
      resolveRef.current?.(isConfirmed);
      resolveRef.current = null;
    });
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      <AppModal
        isOpen={isOpen}
        animation="fade"
        onClose={() => closeDialog(false)}
        onHidden={runDeferredAction}
      >
        <View
          testID="dialog"
          role="alertdialog"
          aria-label={options?.title}
          className={`max-h-[85%] rounded-3xl bg-background ${isNarrow ? 'mx-3 p-4' : 'mx-6 p-5'}`}
        >
          {options && (
            <ScrollView contentContainerClassName="gap-2">
              <View className="items-center">
                <IconDisc
                  icon={options.icon ?? 'alert-outline'}
                  tone={options.isDestructive ? 'danger' : 'warning'}
                  size={56}
                />
              </View>
              <AppText role="heading" variant="title" className="text-center">
                {options.title}
              </AppText>
              {options.message ? (
                <AppText tone="secondary" className="text-center">
                  {options.message}
                </AppText>
              ) : null}
              {options.details && (
                <View className="rounded-2xl bg-surface px-3 py-2">
                  {options.details.map(({ label, value }) => (
                    <DetailRow key={label} label={label} value={value} />
                  ))}
                </View>
              )}
              <Button
                label={options.confirmLabel}
                variant={options.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeDialog(true)}
                className="mt-2"
              />
              {options.cancelLabel !== null && (
                <Button
                  label={options.cancelLabel ?? t('common.cancel')}
                  variant="outline"
                  onPress={() => closeDialog(false)}
                />
              )}
            </ScrollView>
          )}
        </View>
      </AppModal>
    </DialogContext>
  );
}
