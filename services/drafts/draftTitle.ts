const MAX_TITLE_LENGTH = 60;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|jfif|png|hei[cf]|webp|avif|gif|bmp|tiff?|dng)$/i;

const GENERATED_NAME_PATTERNS = [
  // Media store ids and timestamps: 1000012345, 20270108_120301.
  /^[\d\s_.:()~-]*$/,
  // UUIDs and hashes.
  /^[\da-f-]{16,}/i,
  // A camera's or app's prefix and a number: IMG_4032, PXL_20270108, IMG-20270108-WA0001.
  /^_?(mv)?(img|dsc|pxl|dji|gopr|fb_img|image|photo|received|snapchat|signal)[\s_-]*[a-z]?\d/i,
  /^(screen ?shot|whatsapp image)[\s_-]*\d/i,
  /^(image|photo|fullsizerender|download|unnamed|untitled)$/i,
];

/** Returns, for example, "8 Jan, 14:05" in local time. */
function formatDate(date: Date): string {
  const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}, ${time.join(':')}`;
}

/** Returns the base name of `fileName` or, when that name is generated, the creation date. */
export function createDraftTitle(fileName: string | null, createdAt: number): string {
  const baseName = (fileName ?? '').replace(IMAGE_EXTENSION_PATTERN, '').trim();
  if (GENERATED_NAME_PATTERNS.some((pattern) => pattern.test(baseName))) {
    return formatDate(new Date(createdAt));
  }
  // Truncates by code point, so a surrogate pair is never split.
  return [...baseName].slice(0, MAX_TITLE_LENGTH).join('');
}

export function createDuplicateTitle(title: string): string {
  return `${title} copy`;
}
