import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { defaultScheduler, notifyManager } from '@tanstack/react-query';
import { sql } from 'drizzle-orm';

import type { RootRoutes } from '@/app/routes';
import { openLedger } from '@/db/ledger';
import { runWrite, saveRecord } from '@/db/records';
import { addDemoLedger } from '@/dev/demo';
import type { LaunchOptions } from '@/dev/preview/bridge';
import { showControlPanel } from '@/dev/preview/controlPanel';
import { createPreviewServices } from '@/dev/preview/createPreviewServices';
import { previewOutputs, showOutput } from '@/dev/preview/outputs';
import { applyPageStyle } from '@/dev/preview/pageStyle';
import { previewStorage } from '@/dev/preview/phone';
import { previewState, updatePreviewState } from '@/dev/preview/state';
import { simulateTextSizing } from '@/dev/preview/textSize';
import { createWasmDatabaseFiles } from '@/dev/preview/wasmDatabaseFiles';
import { trackOpenLedger } from '@/dev/trackOpenLedger';
import { toBusinessDate } from '@/domain/dates';
import type { Services } from '@/services/Services';
import { savePreferences } from '@/store/preferencesStorage';

/** Reads the `launch` query parameter and removes it, so that a reload does not apply it again. */
function consumeLaunchOptions(): LaunchOptions {
  const json = new URLSearchParams(location.search).get('launch');
  history.replaceState(null, '', location.pathname);
  return JSON.parse(json ?? '{}');
}

async function applyLaunchOptions({
  language = 'en',
  ledger = 'none',
  phone = {},
}: LaunchOptions): Promise<void> {
  updatePreviewState(phone);
  if (ledger !== 'none') await savePreferences(previewStorage, { language, hasFinishedOnboarding: true });
}

/** Builds the browser's stand-ins, and connects them to the control panel and to `window.preview`. */
export async function startPreview(navigation: NavigationContainerRef<RootRoutes>): Promise<Services> {
  const options = consumeLaunchOptions();
  await applyLaunchOptions(options);
  simulateTextSizing();
  notifyManager.setScheduler((notify) => {
    if (!previewState.areQueriesStalled) defaultScheduler(notify);
  });

  const wasmDatabaseFiles = await createWasmDatabaseFiles();
  const services = createPreviewServices(options, wasmDatabaseFiles);
  const { databaseFiles, getOpenLedger } = trackOpenLedger(services);
  if (options.ledger === 'demo') {
    wasmDatabaseFiles.seedNextDatabase({
      templateKey: toBusinessDate(services.clock.getNow()),
      writeRecords: (database) => addDemoLedger(openLedger({ database, ...services.clock, ...services.ids })),
    });
  }

  window.preview = {
    outputs: [],
    getRouteName: () => (navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined),
    navigate: (routeName, params) =>
      navigation.dispatch(CommonActions.navigate(routeName, params, { pop: true })),
    updatePhone: updatePreviewState,
    saveRecords: (records) => {
      const ledger = getOpenLedger();
      runWrite(ledger, () =>
        records.forEach(({ type, payload, id }) => saveRecord(ledger, type, payload, id)),
      );
    },
    executeSql: (statement) => {
      const ledger = getOpenLedger();
      runWrite(ledger, () => ledger.database.run(sql.raw(statement)));
    },
    waitUntilPersisted: wasmDatabaseFiles.waitUntilPersisted,
  };
  previewOutputs.subscribe((output) => window.preview.outputs.push(output));
  previewOutputs.subscribe(showOutput);
  applyPageStyle();
  showControlPanel(() => addDemoLedger(getOpenLedger()));

  return { ...services, databaseFiles };
}
