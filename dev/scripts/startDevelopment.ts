import {context} from 'esbuild';
import {mkdirSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {launchChromium} from '../chromium';
import {startPreviewServer} from '../previewServer';
import {seedDevelopmentData} from '../seed/seedDevelopmentData';
import {TEST_LOGINS} from '../seed/testLogins';
import {areEmulatorsReady, exitAfter, FUNCTIONS_BUILD_OPTIONS, spawnEmulators, spawnProcess} from './emulators';
import {requirePrerequisites} from './prerequisites';

const DATA_DIRECTORY = '.emulator-data';
const PREVIEW_PORT = 5173;
const POLL_INTERVAL_MS = 500;

async function startDevelopment(): Promise<void> {
  requirePrerequisites();
  const functionsBuild = await context(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await functionsBuild.watch();

  mkdirSync(DATA_DIRECTORY, {recursive: true});
  exitAfter(
    spawnEmulators('emulators:start', ['--log-verbosity=QUIET', `--import=${DATA_DIRECTORY}`, '--export-on-exit']),
  );
  const metro = spawnProcess('react-native', ['start', '--no-interactive']);
  process.on('exit', () => metro.kill());
  const {url} = await startPreviewServer(await launchChromium({handleSIGINT: false}), {port: PREVIEW_PORT});

  while (!(await areEmulatorsReady())) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  await seedDevelopmentData();

  console.log(
    `\nSaabhar is running at ${url}\nSign in with one of these numbers, or any new one. The preview shows the code.`,
  );
  console.table(TEST_LOGINS);
}

void startDevelopment();
