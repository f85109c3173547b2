/** Markup that needs no further escaping. Only `html` creates one. */
class SafeHtml {
  constructor(readonly markup: string) {}
}
export type { SafeHtml };

/** `null`, `undefined` and `false` render nothing; an array renders its items in order. */
export type HtmlContent = SafeHtml | string | number | null | undefined | false | readonly HtmlContent[];

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderContent(content: HtmlContent): string {
  if (content === null || content === undefined || content === false) return '';
  if (content instanceof SafeHtml) return content.markup;
  if (typeof content === 'object') return content.map(renderContent).join('');
  return String(content).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Template tag that escapes every interpolated value that is not itself the result of `html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): SafeHtml {
  return new SafeHtml(literals.map((literal, index) => literal + renderContent(values[index])).join(''));
}
