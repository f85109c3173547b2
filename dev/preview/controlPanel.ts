import { createButton, createElement } from '@/dev/preview/dom';
import { notificationTaps, presentedNotifications } from '@/dev/preview/notifier';
import { previewState, updatePreviewState, type PreviewState } from '@/dev/preview/state';

// The fonts are the ones that Android ships for the Indic scripts, and text has React Native's flex defaults.
// Fields draw their own focus ring. The transform confines modals, whose position is fixed, to the body.
const PAGE_CSS = `
  body :is([dir=auto], input, textarea) {
    font-family: 'Noto Sans', 'Noto Sans Bengali', 'Noto Sans Devanagari', 'Noto Sans Gujarati',
      'Noto Sans Gurmukhi', 'Noto Sans Kannada', 'Noto Sans Tamil', 'Noto Sans Telugu', system-ui;
  }
  :where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100% }
  input, textarea { outline: none }
  @media (min-width: 768px) {
    html { display: flex; justify-content: center; overflow: hidden; background: gainsboro }
    body { width: 390px; transform: translateX(0) }
  }`;

function createSwitch(label: string, getChanges: (isChecked: boolean) => Partial<PreviewState>): HTMLElement {
  const input = createElement('input', { type: 'checkbox' });
  input.onchange = () => updatePreviewState(getChanges(input.checked));
  return createElement('label', { className: 'flex items-center gap-2' }, input, label);
}

function createTranscriptField(): HTMLElement {
  const input = createElement('input', {
    value: previewState.speechTranscript,
    className: 'w-full rounded border p-2',
  });
  input.oninput = () => updatePreviewState({ speechTranscript: input.value });
  return createElement('label', {}, 'The microphone hears', input);
}

async function eraseAllData(): Promise<void> {
  localStorage.clear();
  await Promise.all((await caches.keys()).map((cacheName) => caches.delete(cacheName)));
  location.assign('/');
}

/** In a wide window, narrows the app to a phone's width and shows the simulated phone's controls beside it. */
export function showControlPanel(onLoadDemo: () => void): void {
  const panel = createElement(
    'aside',
    { className: 'hidden w-80 flex-col gap-3 overflow-auto p-6 text-sm md:flex' },
    createElement('h1', { className: 'text-lg font-bold' }, 'Simulated phone'),
    createButton('Load the demo ledger', onLoadDemo),
    createButton('Erase all data', eraseAllData),
    createSwitch('No signal', (isChecked) => ({ isOnline: !isChecked })),
    createSwitch('Permissions denied', (isChecked) => ({ permission: isChecked ? 'denied' : 'granted' })),
    createSwitch('Disk full', (isDiskFull) => ({ isDiskFull })),
    createTranscriptField(),
  );
  presentedNotifications.subscribe(({ title, body, data }) => {
    const className = 'rounded-xl bg-background p-3 text-left shadow';
    panel.append(
      createElement('button', { className, onclick: () => notificationTaps.emit(data) }, `${title}: ${body}`),
    );
  });
  document.head.append(createElement('style', {}, PAGE_CSS));
  document.body.after(panel);
}
