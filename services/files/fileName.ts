/** File systems allow 255 bytes, and UTF-8 takes up to four for a character. */
const MAX_BASE_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]^`{}\p{Cc}]/gu;

/** Makes `fileName`, which can hold a user's text, safe as one segment of a file URI. It keeps the extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.[a-z\d]+$/i.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortenedName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${shortenedName || 'Halbahi'}${extension}`;
}
