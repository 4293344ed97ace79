import type { Page } from '@playwright/test';

import type { PreviewControls, PreviewCounters } from '@/dev/browser/controls';

/** Loads the app. On a page that already shows it, this is a restart with the same storage. */
export async function openApp(page: Page, controls: Partial<PreviewControls> = {}): Promise<void> {
  const query = Object.entries(controls).map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.waitForFunction(() => 'cutleaf' in window);
}

/** Restarts without the `background` event of a normal unload, so the app cannot save first. */
export async function crashAndReopenApp(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.addEventListener('visibilitychange', (event) => event.stopPropagation(), {
      capture: true,
    }),
  );
  await openApp(page);
}

export function getCounters(page: Page): Promise<PreviewCounters> {
  return page.evaluate(() => window.cutleaf.counters);
}
