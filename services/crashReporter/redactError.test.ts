import { inspect } from 'node:util';

import { redactError } from '@/services/crashReporter/redactError';

describe('redactError', () => {
  it('keeps the type and the stack frames', () => {
    const redactedError = redactError(new RangeError('Ramesh'));

    expect(redactedError.name).toBe('RangeError');
    expect(redactedError.stack).toContain('redactError.test.ts');
  });

  it.each([
    ['the message', new Error('Failed query: insert into farmers, params: Ramesh')],
    ['a message line that looks like a frame', new Error('Invalid note:\n  at Ramesh farm')],
    ['the cause', new Error('Write failed', { cause: new Error('Ramesh') })],
    ['a custom property', Object.assign(new Error('Write failed'), { params: ['Ramesh'] })],
    ['a thrown string', 'Ramesh'],
  ])('removes ledger text in %s', (_location, error) => {
    expect(inspect(redactError(error), { showHidden: true })).not.toContain('Ramesh');
  });
});
