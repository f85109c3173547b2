import { StackActions, useNavigation } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { useEffect, useRef } from 'react';

import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { notificationTargetSchema } from '@/components/reminders/notificationContent';
import { reconcileNotifications } from '@/components/reminders/reconcileNotifications';

/** Lets the screen transition after a save finish, and merges the writes of one sync. */
const RECONCILE_DELAY_MILLISECONDS = 500;

function useNotificationReconciliation(): void {
  const ledger = useLedger();
  const localizer = useLocalizer();
  const { notifier, appLifecycle, crashReporter } = useServices();
  const queueRef = useRef(Promise.resolve());

  useEffect(() => {
    let isActive = true;

    function enqueueTask(task: () => Promise<void>): void {
      queueRef.current = queueRef.current
        .then(() => (isActive ? task() : undefined))
        .catch(crashReporter.reportError);
    }
    const enqueueReconciliation = (): void =>
      enqueueTask(() => reconcileNotifications(ledger, notifier, localizer));
    const scheduleReconciliation = debounce(enqueueReconciliation, RECONCILE_DELAY_MILLISECONDS);

    enqueueTask(() => notifier.configureChannel(localizer.t('reminders.title')));
    scheduleReconciliation();
    const unsubscribeFromLedger = ledger.subscribe(scheduleReconciliation);
    const unsubscribeFromForeground = appLifecycle.subscribeToForeground(scheduleReconciliation);
    const unsubscribeFromBackground = appLifecycle.subscribeToBackground(scheduleReconciliation.flush);

    return () => {
      isActive = false;
      scheduleReconciliation.cancel();
      unsubscribeFromLedger();
      unsubscribeFromForeground();
      unsubscribeFromBackground();
    };
  }, [appLifecycle, crashReporter, ledger, localizer, notifier]);
}

function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();

  useEffect(
    () =>
      notifier.subscribeToTaps((data) => {
        const target = notificationTargetSchema.safeParse(data).data;
        if (!target) return;
        const { screen, ...params } = target;
        navigation.dispatch(StackActions.push(screen, params));
      }),
    [navigation, notifier],
  );
}

/**
 * Keeps notifications current on launch, after writes and on a return to the foreground, which also
 * follows the system's permission prompt. Opens the screen of a tapped one. Mount it once, inside the navigator.
 */
export function useReminderNotifications(): void {
  useNotificationReconciliation();
  useNotificationTaps();
}
