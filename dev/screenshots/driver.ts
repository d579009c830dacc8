import type {TFunction} from 'i18next';
import type {Browser, Locator, Page, ViewportSize} from 'playwright-core';
import type {Language} from '../../domain/language';
import {getAccountPath} from '../../domain/paths';
import {getTranslator} from '../../src/i18n';
import {createDevDependencies} from '../functions/dependencies';
import {applyFontScale} from './fontScale';
import {listUnlabeledControls} from './listUnlabeledControls';

const ANIMATION_TIMEOUT_MS = 400;
const UNSUBSCRIBE_TIMEOUT_MS = 2000;
const ACTION_TIMEOUT_MS = 40_000;
const LOAD_TIMEOUT_MS = 180_000;
// What the browser and the libraries log about lost connections, reduced motion and running on react-native-web.
const LIBRARY_MESSAGE_PATTERN =
  /Failed to load resource|@firebase\/firestore|WebSocket|\[vite\]|deprecated|scrollable ref|useNativeDriver|Reduced motion/;

export interface Variant {
  language: Language;
  viewport: ViewportSize;
  fontScale?: number;
  reducedMotion?: 'reduce';
}

/** Drives one freshly installed app in the browser preview. */
export interface Driver {
  page: Page;
  language: Language;
  t: TFunction;
  /** The errors and warnings that the app has logged, and the captured controls with no role or label. */
  loggedErrors: string[];
  signIn(uid: string): Promise<void>;
  /** Presses the topmost visible control with this accessibility label. */
  pressControl(label: string | RegExp): Promise<void>;
  enterText(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Presses the backdrop of the open bottom sheet. */
  closeSheet(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  /** Fails the next request whose URL ends with `endpointName`, as a lost connection does. */
  abortNextRequest(endpointName: string): Promise<void>;
  /** Keeps the failures that a scenario causes on purpose out of `loggedErrors`. */
  ignoreCrashReports(): Promise<void>;
  captureScreen(name: string): Promise<void>;
  closePage(): Promise<void>;
}

export async function createDriver(
  browser: Browser,
  url: string,
  {language, viewport, fontScale, reducedMotion}: Variant,
  outputPrefix: string,
): Promise<Driver> {
  const page = await browser.newPage({
    viewport,
    reducedMotion,
    locale: language,
    timezoneId: 'America/New_York',
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const loggedErrors: string[] = [];
  page.on('pageerror', error => loggedErrors.push(String(error.stack)));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !LIBRARY_MESSAGE_PATTERN.test(message.text())) {
      loggedErrors.push(message.text());
    }
  });
  // tsx wraps named functions in a __name helper, which page.evaluate does not send to the page.
  await page.addInitScript('window.__name = target => target;');
  await page.goto(url, {timeout: LOAD_TIMEOUT_MS});
  await page.getByRole('button').first().waitFor();
  if (fontScale) {
    await applyFontScale(page, fontScale);
  }

  function findControl(label: string | RegExp): Locator {
    return page
      .getByLabel(label, {exact: true})
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true})
      .last();
  }

  return {
    page,
    language,
    t: getTranslator(language),
    loggedErrors,
    async signIn(uid) {
      // The app adopts the account's language at sign-in.
      await createDevDependencies().firestore.doc(getAccountPath(uid)).update({language});
      await page.evaluate(signedInUid => window.preview.signInAsUser(signedInUid), uid);
    },
    pressControl: label => findControl(label).click(),
    async enterText(label, text) {
      // Unlike fill, click waits until a sheet has stopped moving.
      await findControl(label).click();
      await findControl(label).fill(text);
    },
    waitForText: text =>
      page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({visible: true}).first().waitFor(),
    closeSheet: () => page.mouse.click(1, 1),
    async setOnline(isOnline) {
      await page.context().setOffline(!isOnline);
      // Chromium fires neither event on a computer with no network.
      await page.evaluate(type => window.dispatchEvent(new Event(type)), isOnline ? 'online' : 'offline');
    },
    async abortNextRequest(endpointName) {
      await page.route(`**/${endpointName}`, route => route.abort(), {times: 1});
    },
    ignoreCrashReports: () =>
      page.evaluate(() => void Object.assign(window.preview.platform.crashReporter, {reportError() {}})),
    async closePage() {
      // The emulator keeps evaluating the listeners of a closed page. Unmounting the app removes them.
      await page.context().setOffline(false);
      await page.evaluate(() => window.preview?.unmountApp());
      await page.waitForTimeout(UNSUBSCRIBE_TIMEOUT_MS);
      await page.close();
    },
    async captureScreen(name) {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({path: `${outputPrefix}-${name}.png`, style: '#notice {display: none}'});
      for (const html of await listUnlabeledControls(page)) {
        loggedErrors.push(`A control in ${name} must have a role and a label: ${html}`);
      }
    },
  };
}
