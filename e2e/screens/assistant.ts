import { DEMO_FARMER_IDS, DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import type { ScreenState } from '@/e2e/catalogue';
import type { AppDriver } from '@/e2e/driver/AppDriver';
import type { ApiStub } from '@/e2e/driver/previewServer';
import { restartSignedIn } from '@/e2e/driver/signIn';
import { buildErrorResponse } from '@/test/server/stubApi';

const API_PATHS = {
  VoiceLog: '/ai/voice-parse',
  Scanner: '/ai/scan',
  Advisor: '/ai/advisor',
  Audit: '/ai/audit',
};
const REFUSAL = buildErrorResponse(504, 'timeout');

const FIT = { hp: 48, implementKind: 'rotavator', size: 6, sizeUnit: 'feet', requiredHp: 45 };
const ADVISOR_ANSWER = {
  tractorId: DEMO_TRACTOR_IDS.swaraj,
  messages: [
    { key: 'implementFits', parameters: FIT },
    {
      key: 'implementOverloaded',
      parameters: { ...FIT, implementKind: 'plough', size: 4, sizeUnit: 'bottoms', requiredHp: 70 },
    },
    {
      key: 'recommendedSize',
      parameters: { ...FIT, implementKind: 'cultivator', size: 11, sizeUnit: 'tynes' },
    },
    { key: 'estimateNote', parameters: {} },
  ],
};

const AUDIT_TIPS = [
  { key: 'collectOldDues', stakePaise: 3_810_000, scoreGain: 4, screen: 'collection_list', parameters: {} },
  {
    key: 'callLargestDebtor',
    stakePaise: 1_860_000,
    screen: 'farmer_ledger',
    targetId: DEMO_FARMER_IDS.sunil,
    parameters: { name: 'Sunil Jadhav', percent: 26 },
  },
  {
    key: 'doOverdueService',
    stakePaise: 620_000,
    isEstimate: true,
    screen: 'maintenance',
    parameters: { count: 1 },
  },
];

async function speakJob(app: AppDriver) {
  await app.press(app.t('voice.start'));
  await app.press(app.t('voice.stop'));
}

const takePhoto = (app: AppDriver) => app.press(app.t('scanner.capture'));
const askQuestion = (app: AppDriver) => app.press(app.t('advisor.topics.implement_fit'));

interface StateOptions extends Pick<ScreenState, 'phone'> {
  /** Signs in, and sets the answer of the screen's route. */
  response?: ApiStub;
  act?: (app: AppDriver) => Promise<void>;
}

function defineState(
  name: string,
  route: keyof typeof API_PATHS,
  { phone, response, act }: StateOptions = {},
): ScreenState {
  return {
    name,
    phone,
    arrange: async (app) => {
      if (response) {
        await restartSignedIn(app);
        app.stubApi(API_PATHS[route], response);
      }
      await app.navigate(route);
      await act?.(app);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineState('voice-ready', 'VoiceLog', { response: 'pending' }),
  defineState('voice-listening', 'VoiceLog', {
    response: 'pending',
    act: (app) => app.press(app.t('voice.start')),
  }),
  defineState('voice-which-farmer', 'VoiceLog', { response: { json: { farmerName: 'Ram' } }, act: speakJob }),
  defineState('voice-not-understood', 'VoiceLog', {
    phone: { speechTranscript: 'Hello hello' },
    response: { json: {} },
    act: speakJob,
  }),
  defineState('voice-failed', 'VoiceLog', { response: REFUSAL, act: speakJob }),
  defineState('voice-offline', 'VoiceLog', { phone: { isOnline: false }, act: speakJob }),
  defineState('voice-no-speech', 'VoiceLog', { phone: { speechError: 'noSpeech' }, act: speakJob }),
  defineState('voice-unavailable', 'VoiceLog', { phone: { isSpeechAvailable: false } }),
  defineState('voice-denied', 'VoiceLog', { phone: { permission: 'denied' } }),
  defineState('scanner-camera', 'Scanner', { response: 'pending' }),
  defineState('scanner-reading', 'Scanner', { response: 'pending', act: takePhoto }),
  defineState('scanner-unreadable', 'Scanner', {
    response: { json: { fuelBill: {}, lowConfidenceFields: [] } },
    act: takePhoto,
  }),
  defineState('scanner-failed', 'Scanner', { response: REFUSAL, act: takePhoto }),
  defineState('scanner-offline', 'Scanner', { phone: { isOnline: false } }),
  defineState('scanner-denied', 'Scanner', { phone: { permission: 'denied' } }),
  defineState('advisor-empty', 'Advisor', { response: 'pending' }),
  defineState('advisor-thinking', 'Advisor', { response: 'pending', act: askQuestion }),
  defineState('advisor-answer', 'Advisor', { response: { json: ADVISOR_ANSWER }, act: askQuestion }),
  defineState('advisor-failed', 'Advisor', { response: REFUSAL, act: askQuestion }),
  defineState('advisor-offline', 'Advisor', { phone: { isOnline: false } }),
  defineState('audit-tips', 'Audit', { response: { json: { tips: AUDIT_TIPS } } }),
  defineState('audit-loading', 'Audit', { response: 'pending' }),
  defineState('audit-failed', 'Audit', { response: REFUSAL }),
  defineState('audit-signed-out', 'Audit'),
];
