import fs from 'node:fs';
import path from 'node:path';
import { startPreview } from '../../../preview/index.mjs';
import { startStandIn } from '../../../../../services/stand-in/src/launch.js';
import { launchChromium } from '../../../../tests/support/chromium.js';
import { SEOUL } from '../../support/samples.mjs';

export const THUMB = { restsMs: 400, reachPx: 25 };

/**
 * Runs in the page. No driver taps one spot twice within a double tap's time, unless by a slip, which
 * the app ignores. So the thumb covers the spot for that long, and Playwright waits for it to lift.
 */
function restThumbAfterTaps({ restsMs, reachPx }) {
  function rest({ clientX, clientY, detail }) {
    if (detail === 0 || window.isDoubleTapping) return;
    const thumb = document.createElement('div');
    thumb.style.cssText = `position: fixed; z-index: 99999; box-sizing: content-box; padding: ${reachPx}px;
      left: ${clientX - reachPx}px; top: ${clientY - reachPx}px`;
    document.documentElement.append(thumb);
    setTimeout(() => thumb.remove(), restsMs);
  }
  window.addEventListener('click', rest, true);
}

/** Two taps on one spot, 150 ms apart by their own clock however busy the machine is. */
async function doubleTap(page, control) {
  await control.hover();
  const box = await control.boundingBox();
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await page.context().newCDPSession(page);
  await page.evaluate(() => (window.isDoubleTapping = true));
  const firstS = Date.now() / 1000;
  for (const timestamp of [firstS, firstS + 0.15]) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await devTools.send('Input.dispatchMouseEvent', {
        ...spot,
        type,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.evaluate(() => (window.isDoubleTapping = false));
  await page.waitForTimeout(THUMB.restsMs);
}

const LOCALES = { en: 'en-US', ko: 'ko-KR' };

export { EV, FUEL_CAR, PHEV } from '../../support/samples.mjs';

/** Fills and saves the vehicle form, in either language. The fuel and connectors are the form's own. */
export async function saveVehicle(
  page,
  { id, powertrain, fuelType, connectors, ...fields },
) {
  await page.getByTestId(`choice-${powertrain}`).click();
  for (const [name, value] of Object.entries(fields))
    await page.getByTestId(`field-${name}`).fill(String(value));
  await page.getByTestId('save-vehicle').click();
  await page.getByTestId('save-vehicle').waitFor({ state: 'detached' });
}

async function openPhone(browser, url, options) {
  const {
    scheme = 'light',
    language = 'en',
    position = SEOUL,
    viewport = { width: 390, height: 844 },
    vehicle,
  } = options;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: options.pixelRatio,
    colorScheme: scheme,
    locale: LOCALES[language],
    timezoneId: 'Asia/Seoul',
    ...(position && {
      geolocation: { latitude: position.lat, longitude: position.lng },
      permissions: ['geolocation', 'notifications'],
    }),
  });
  await context.addInitScript(restThumbAfterTaps, THUMB);
  const page = await context.newPage();
  page.setDefaultTimeout(20_000);
  const logged = [];
  const excused = [];
  page.on('pageerror', error => logged.push(error.stack));
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      logged.push(`${message.text()} ${message.location().url}`),
  );
  await page.goto(url);
  if (vehicle) {
    await page.getByTestId('allow-location').click();
    await page.getByTestId('skip-notifications').click();
    await saveVehicle(page, vehicle);
  }

  return {
    page,
    context,
    doubleTap: control => doubleTap(page, control),
    moveTo: ({ lat, lng }) =>
      context.setGeolocation({ latitude: lat, longitude: lng }),
    /** Allows errors that match, such as the browser's own for a refused request. */
    excuseErrors: pattern => excused.push(pattern),
    /** Saves a picture of the screen in the SCREENSHOTS folder, when that is set. */
    async shot(name) {
      const folder = process.env.SCREENSHOTS;
      if (!folder) return;
      fs.mkdirSync(folder, { recursive: true });
      await page.waitForTimeout(400);
      await page.screenshot({
        path: path.join(folder, `${name}-${scheme}-${language}.png`),
      });
    },
    /** Throws if the page logged an error. */
    async close() {
      await context.close();
      const errors = logged.filter(
        error => !excused.some(pattern => pattern.test(error)),
      );
      if (errors.length > 0)
        throw new Error(`The browser logged:\n${errors.join('\n')}`);
    },
  };
}

/** Chromium on the preview, against a fresh stand-in or else the backend at `backendUrl`. */
export async function openStage({ backendUrl } = {}) {
  const standIn = backendUrl ? null : await startStandIn();
  const backend = backendUrl ?? standIn.url;
  const preview = await startPreview({ backendUrl: backend });
  const browser = await launchChromium();
  return {
    /** A newly installed app. With `vehicle`, it has been through onboarding and shows Home. */
    openPhone: (options = {}) => openPhone(browser, preview.url, options),
    async control(name, body = {}) {
      const reply = await fetch(`${backend}/stand-in/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!reply.ok) throw new Error(`${name}: ${await reply.text()}`);
      return reply.json();
    },
    async close() {
      await browser.close();
      await preview.close();
      await standIn?.close();
    },
  };
}

/** Call once at the top of a journey file. Each test's phones are closed, and checked for errors, after it. */
export function setUpJourneys() {
  let stage;
  const phones = [];
  beforeAll(async () => {
    stage = await openStage();
  });
  afterEach(async () => {
    await stage.control('reset');
    await Promise.all(phones.splice(0).map(phone => phone.close()));
  });
  afterAll(() => stage?.close());
  return {
    control: (name, body) => stage.control(name, body),
    async openPhone(options) {
      phones.push(await stage.openPhone(options));
      return phones.at(-1);
    },
  };
}
