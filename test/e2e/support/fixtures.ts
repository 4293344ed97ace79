import { test as baseTest, expect } from '@playwright/test';

import { createTouch, type Touch } from './touch';

interface Fixtures {
  touch: Touch;
  /** Uncaught exceptions and `console.error` messages. Any that remain fail the test. */
  pageErrors: string[];
  /** URLs requested from any origin but the preview's. Any that remain fail the test. */
  externalRequests: string[];
}

export const test = baseTest.extend<Fixtures>({
  touch: async ({ page }, provide) => provide(await createTouch(page)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) =>
        errors.push(webError.error().stack || webError.error().message),
      );
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'page errors').toEqual([]);
    },
    { auto: true },
  ],

  externalRequests: [
    async ({ context, baseURL }, provide) => {
      const urls: string[] = [];
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== new URL(baseURL!).origin) urls.push(request.url());
      });
      await provide(urls);
      expect(urls, 'requests beyond the app’s own files').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
