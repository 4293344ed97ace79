import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
} satisfies BrowserContextOptions;
