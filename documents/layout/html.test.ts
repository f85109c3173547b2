import { html } from './html';

describe('html', () => {
  it('escapes markup in an interpolated string', () => {
    expect(html`${'<b>A&B</b>'}`.markup).toBe('&lt;b&gt;A&amp;B&lt;/b&gt;');
  });

  it('escapes quotes, so a value cannot leave its attribute', () => {
    expect(html`${`"'`}`.markup).toBe('&quot;&#39;');
  });

  it('does not escape a nested template again', () => {
    expect(html`${[html`<i>${'&'}</i>`]}`.markup).toBe('<i>&amp;</i>');
  });

  it('renders zero but not absent values', () => {
    expect(html`${[null, undefined, false, 0]}`.markup).toBe('0');
  });
});
