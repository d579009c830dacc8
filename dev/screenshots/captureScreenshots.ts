import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join, parse} from 'node:path';
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {LANGUAGES} from '../../domain/language';
import {type Backend, createBackend} from '../backend';
import {launchChromium} from '../chromium';
import {startBundledPreviewServer} from '../previewServer';
import {createDriver, type Driver, type Variant} from './driver';

// Usage: npm run screenshots -- [scenario ...] [--variant en-390] [--variant mr-360] [--variant mr-360-large]

interface Scenario {
  captureScreens(driver: Driver, backend: Backend): Promise<void>;
}

const SCENARIO_DIRECTORY = join(__dirname, 'scenarios');
const SMALL_VIEWPORT = {width: 360, height: 640};
const VARIANTS: Variant[] = [
  {language: 'en', viewport: {width: 390, height: 844}},
  ...LANGUAGES.map(language => ({language, viewport: SMALL_VIEWPORT})),
  {language: 'mr', viewport: SMALL_VIEWPORT, fontScale: 1.3, reducedMotion: 'reduce'},
];

function getVariantName({language, viewport, fontScale}: Variant): string {
  return `${language}-${viewport.width}${fontScale ? '-large' : ''}`;
}

async function captureScreenshots(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {variant: {type: 'string', multiple: true}},
  });
  const scenarioNames =
    positionals.length > 0 ? positionals : readdirSync(SCENARIO_DIRECTORY).map(fileName => parse(fileName).name);
  const variants = VARIANTS.filter(variant => values.variant?.includes(getVariantName(variant)) ?? true);
  const backend = createBackend();
  const browser = await launchChromium();
  const {server, url} = await startBundledPreviewServer(browser);
  let failureCount = 0;

  async function runScenario(scenarioName: string, variant: Variant): Promise<void> {
    const scenario = (await import(join(SCENARIO_DIRECTORY, `${scenarioName}.ts`))) as Scenario;
    const outputPrefix = `screenshots/${getVariantName(variant)}/${scenarioName}`;
    const driver = await createDriver(browser, url, variant, outputPrefix);
    try {
      await scenario.captureScreens(driver, backend);
      assert.deepEqual(driver.loggedErrors, []);
      console.log(`Captured ${outputPrefix}-*.png`);
    } catch (error) {
      failureCount += 1;
      console.error(`Failed; see ${outputPrefix}-failure.png`, error);
      await driver.captureScreen('failure');
    }
    await driver.closePage();
  }

  const limit = pLimit(availableParallelism() + 1);
  await Promise.all(variants.flatMap(variant => scenarioNames.map(name => limit(runScenario, name, variant))));
  await Promise.all([server.close(), browser.close()]);
  process.exit(failureCount === 0 ? 0 : 1);
}

void captureScreenshots();
