import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (executablePath !== undefined) return executablePath;
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH ${configuredPath} does not exist`
      : `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic', '--disable-sync'],
  };
}

/** The viewport fits two tablets and the panel without scrolling. */
export const CONTEXT_OPTIONS = {
  viewport: { width: 2_100, height: 1_240 },
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;
