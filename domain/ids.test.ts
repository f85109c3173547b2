import { deriveId, PROFILE_ID } from './ids';

describe('deriveId', () => {
  it('keeps the profile id stable across releases', () => {
    expect(PROFILE_ID).toBe('d6b96b23-b4ff-5207-a31f-639923aab7a2');
  });

  it('distinguishes the boundaries between parts', () => {
    expect(deriveId('ab', 'c')).not.toBe(deriveId('a', 'bc'));
  });
});
