import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const onPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(file => fs.existsSync(file));

/** Headless Chromium, from the CHROMIUM setting or the PATH. */
export function launchChromium() {
  const executablePath = process.env.CHROMIUM || onPath();
  if (!executablePath)
    throw new Error(
      'The browser journeys need Chromium. Install it, or set CHROMIUM to its path.',
    );
  return chromium.launch({ executablePath });
}
