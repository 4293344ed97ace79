export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Returns, for example, "1 draft" or "2 drafts". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Hermes has no `Intl.RelativeTimeFormat`. A `timestamp` after `now` counts as just now. */
export function formatRelativeTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  const dayCount = Math.floor(elapsedMs / DAY_MS);
  if (dayCount < 7) return `${formatCount(dayCount, 'day')} ago`;
  if (dayCount < 30) return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  if (dayCount < 365) return `${formatCount(Math.floor(dayCount / 30), 'month')} ago`;
  return `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}
