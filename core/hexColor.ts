export type HexColorResult =
  | { color: string; error: null }
  | { color: null; error: 'empty' | 'invalidCharacter' | 'invalidLength' };

/** Parses 3 or 6 hex digits to `#RRGGBB`, ignoring case, whitespace, full-width forms and a `#`. */
export function parseHexColor(text: string): HexColorResult {
  const digits = text.normalize('NFKC').replace(/\s/g, '').replace(/^#/, '').toUpperCase();
  if (digits === '') return { color: null, error: 'empty' };
  if (!/^[0-9A-F]+$/.test(digits)) return { color: null, error: 'invalidCharacter' };
  if (digits.length === 3) return { color: `#${digits.replace(/./g, '$&$&')}`, error: null };
  if (digits.length === 6) return { color: `#${digits}`, error: null };
  return { color: null, error: 'invalidLength' };
}
