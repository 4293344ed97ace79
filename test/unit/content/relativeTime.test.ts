import { describe, expect, it } from 'vitest';

import { formatRelativeTime } from '@/features/drafts/formatting';

const NOW = Date.parse('2027-06-15T12:00:00Z');

describe('formatRelativeTime', () => {
  it.each([
    ['2027-06-15T13:00:00Z', 'Just now'],
    ['2027-06-15T11:59:01Z', 'Just now'],
    ['2027-06-15T11:59:00Z', '1 min ago'],
    ['2027-06-15T11:00:00Z', '1 hour ago'],
    ['2027-06-14T12:00:01Z', '23 hours ago'],
    ['2027-06-14T12:00:00Z', '1 day ago'],
    ['2027-06-01T12:00:00Z', '2 weeks ago'],
    ['2027-03-15T12:00:00Z', '3 months ago'],
    ['2026-06-15T12:00:00Z', '1 year ago'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatRelativeTime(Date.parse(date), NOW)).toBe(expectedText);
  });
});
