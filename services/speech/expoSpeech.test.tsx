import { expoSpeech } from '@/services/speech/expoSpeech';
import { emitNativeEvent, speechModule } from '@/test/native/nativeModules';

async function startRecognition() {
  const callbacks = { onTranscript: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
  const options = { language: 'hi' as const, contextualStrings: ['रमेश'], ...callbacks };
  return { ...callbacks, recognition: await expoSpeech.startRecognition(options) };
}

function emitResult(transcript: string, { isFinal = false } = {}) {
  emitNativeEvent('result', { isFinal, results: [{ transcript }] });
}

function emitError(error: string) {
  emitNativeEvent('error', { error });
  emitNativeEvent('end');
}

test("recognition starts in the owner's language, with the farmer names", async () => {
  await startRecognition();

  expect(speechModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'hi-IN', contextualStrings: ['रमेश'] }),
  );
});

test('the segments on both sides of a pause are joined', async () => {
  const { onFinish } = await startRecognition();

  emitResult('Ram');
  emitResult('Ramesh', { isFinal: true });
  emitResult(' 3 acre', { isFinal: true });
  emitNativeEvent('end');

  expect(onFinish.mock.calls).toEqual([['Ramesh 3 acre']]);
});

test('the interim transcript is kept when a stop ends in a client error', async () => {
  const { recognition, onFinish } = await startRecognition();

  emitResult('Ramesh 3 acre');
  recognition.stop();
  emitError('client');

  expect(onFinish).toHaveBeenCalledWith('Ramesh 3 acre');
});

test('a stop before any speech is reported as noSpeech', async () => {
  const { recognition, onError } = await startRecognition();

  recognition.stop();
  emitError('client');

  expect(onError).toHaveBeenCalledWith('noSpeech');
});

test.each([
  ['not-allowed', 'permissionDenied'],
  ['language-not-supported', 'languageNotSupported'],
  ['network', 'network'],
  ['service-not-allowed', 'unavailable'],
])('the native error %s is reported as %s', async (nativeError, expectedCode) => {
  const { onError } = await startRecognition();

  emitError(nativeError);

  expect(onError.mock.calls).toEqual([[expectedCode]]);
});

test('a cancelled recognition makes no callback', async () => {
  const { recognition, onError } = await startRecognition();

  recognition.cancel();
  emitError('aborted');

  expect(speechModule.abort).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});
