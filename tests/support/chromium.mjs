import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = process.env.PATH.split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find((file) => existsSync(file));

/** CHROMIUM_PATH, else a Chromium on PATH, else the one that `npx playwright install chromium` fetches. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'Africa/Kampala' };
