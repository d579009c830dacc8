import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {EMULATOR_ENVIRONMENT} from '../../dev/emulatorSettings';
import firebaseConfig from '../../firebase.json';
import {SECRETS} from '../../functions/src/settings';
import {startLocalServer} from './localServer';

const PROJECT_ID = 'demo-saabhar-production';
const EMULATOR_NAMES = ['functions', 'eventarc', 'tasks', 'hub', 'logging'];

async function assignFreePorts() {
  const servers = await Promise.all(EMULATOR_NAMES.map(() => startLocalServer()));
  await Promise.all(servers.map(server => server.close()));
  return Object.fromEntries(
    EMULATOR_NAMES.map((name, index) => [name, {host: '127.0.0.1', port: servers[index].port}]),
  );
}

/** Writes what `firebase deploy` uploads, with the empty settings of functions/.env.example. */
function writeProject(directory, emulators) {
  const outputArgument = `--outfile=${directory}/functions/lib/index.js`;
  execFileSync('npm', ['run', 'build', '--workspace=functions', '--', outputArgument], {stdio: 'pipe'});
  cpSync('functions/package.json', `${directory}/functions/package.json`);
  cpSync('functions/.env.example', `${directory}/functions/.env`);
  symlinkSync(resolve('node_modules'), `${directory}/node_modules`);
  writeFileSync(`${directory}/firebase.json`, JSON.stringify({functions: firebaseConfig.functions, emulators}));

  // Without these two files the CLI would ask Google for the secrets and for its message of the day.
  writeFileSync(`${directory}/functions/.secret.local`, SECRETS.map(({name}) => `${name}=placeholder`).join('\n'));
  mkdirSync(`${directory}/configstore`);
  writeFileSync(`${directory}/configstore/firebase-tools.json`, JSON.stringify({motd: {fetched: Date.now()}}));
}

/** Serves the production bundle from a second Functions emulator, which uses the running Firestore emulator. */
export async function startProductionEmulator() {
  const directory = mkdtempSync(join(tmpdir(), 'saabhar-production-'));
  const emulators = {...(await assignFreePorts()), ui: {enabled: false}};
  writeProject(directory, emulators);

  const child = spawn('firebase', ['emulators:start', '--only=functions', `--project=${PROJECT_ID}`], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...EMULATOR_ENVIRONMENT,
      PATH: process.env.PATH,
      XDG_CONFIG_HOME: directory,
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));

  const url = `http://127.0.0.1:${emulators.functions.port}`;
  return {
    url,
    functionsUrl: `${url}/${PROJECT_ID}/asia-south1`,
    /** Returns the emulator's output once it includes `text` or the emulator has exited. */
    async waitForOutput(text) {
      while (!output.includes(text) && child.exitCode === null && child.signalCode === null) {
        await Promise.race([once(child.stdout, 'data'), exit]);
      }
      return output;
    },
    async stopProcess() {
      child.kill('SIGINT');
      await exit;
      rmSync(directory, {recursive: true});
    },
  };
}
