import { createButton, createElement } from '@/dev/preview/dom';
import { createEmitter } from '@/services/subscription';

/** Something that a phone would hand to another app. */
export interface PreviewOutput {
  target: 'WhatsApp' | 'Share sheet' | 'Print' | 'Dialer' | 'System settings';
  phone?: string;
  text?: string;
  /** The `content` of a PDF is the HTML that a phone would print. */
  file?: { name: string; mimeType: string; uri: string; content: string };
}

export const previewOutputs = createEmitter<PreviewOutput>();

function createFileElements({
  name,
  mimeType,
  uri,
  content,
}: NonNullable<PreviewOutput['file']>): HTMLElement[] {
  if (mimeType !== 'application/pdf') {
    return [createElement('a', { href: uri, download: name, className: 'underline' }, `Download ${name}`)];
  }
  const frame = createElement('iframe', {
    title: name,
    srcdoc: content,
    className: 'h-[65vh] w-[794px] border border-border p-6',
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  return [
    createElement('div', { className: 'overflow-auto' }, frame),
    createButton(`Print or save ${name}`, () => frame.contentWindow?.print()),
  ];
}

export function showOutput({ target, phone, text, file }: PreviewOutput): void {
  const dialog = createElement('dialog', {
    className: 'flex min-w-72 flex-col gap-3 rounded-2xl p-4 shadow-2xl',
  });
  dialog.append(
    createElement('h2', { className: 'text-lg font-bold' }, [target, phone].filter(Boolean).join(': ')),
    createElement('p', { className: 'whitespace-pre-wrap' }, text ?? ''),
    ...(file ? createFileElements(file) : []),
    createButton('Close', () => dialog.close()),
  );
  dialog.onclose = () => dialog.remove();
  document.body.append(dialog);
  dialog.showModal();
}
