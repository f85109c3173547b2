import { sanitizeFileName } from '@/services/files/fileName';

describe('sanitizeFileName', () => {
  it('keeps a name in any script', () => {
    expect(sanitizeFileName('हिसाब लक्ष्मी 2026-11-18.pdf')).toBe('हिसाब लक्ष्मी 2026-11-18.pdf');
  });

  it('removes path separators and leading dots', () => {
    expect(sanitizeFileName('../Ramesh S/o Mohan.pdf')).toBe('Ramesh S o Mohan.pdf');
  });

  it('shortens a long name to fit 255 bytes and keeps its extension', () => {
    expect(sanitizeFileName(`${'क'.repeat(200)}.csv`)).toBe(`${'क'.repeat(60)}.csv`);
  });

  it('falls back to the app name when no character is left', () => {
    expect(sanitizeFileName('???.pdf')).toBe('Halbahi.pdf');
  });
});
