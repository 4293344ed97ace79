import type { ImageFormat } from '../settings';

const FALLBACK_NAME = 'Cutleaf';

/** At four bytes per code point, the name and its extension stay under the 255-byte limit. */
const MAX_CODE_POINT_COUNT = 60;

/** Control characters, bidirectional overrides and the characters that file systems reserve. */
const RESERVED_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069/\\:*?"<>|]/gu;

const EXTENSIONS: Record<ImageFormat, string> = { png: 'png', jpeg: 'jpg' };

/** Converts a draft's `title` to a single path segment that is neither hidden nor empty. */
export function createFileName(title: string, format: ImageFormat): string {
  const sanitizedTitle = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const name = Array.from(sanitizedTitle.replace(/^[. ]+/, ''))
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  return `${name === '' ? FALLBACK_NAME : name}.${EXTENSIONS[format]}`;
}
