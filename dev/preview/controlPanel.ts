import { createButton, createElement } from '@/dev/preview/dom';
import { notificationTaps, presentedNotifications } from '@/dev/preview/notifier';
import { previewState, updatePreviewState, type PreviewState } from '@/dev/preview/state';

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

/** In a wide window, shows the simulated phone's controls beside the app. */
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
  document.body.after(panel);
}
