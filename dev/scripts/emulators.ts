import type {BuildOptions} from 'esbuild';
import {type ChildProcess, type IOType, spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {FUNCTIONS_URL, PROJECT_ID} from '../emulatorSettings';

export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  bundle: true,
  platform: 'node',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions'],
};

// The Functions emulator prints one of these lines for every call and every worker.
const ROUTINE_LINE_PATTERN = /Callable request verification passed|Serving at port/;

export function spawnProcess(command: string, commandArguments: string[], stdout: IOType = 'inherit'): ChildProcess {
  return spawn(command, commandArguments, {
    stdio: ['ignore', stdout, 'inherit'],
    env: {...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60'},
  });
}

export function spawnEmulators(
  command: 'emulators:start' | 'emulators:exec',
  extraArguments: string[] = [],
): ChildProcess {
  const options = ['--config=firebase.dev.json', `--project=${PROJECT_ID}`, '--only=auth,firestore,functions'];
  const child = spawnProcess('firebase', [command, ...options, ...extraArguments], 'pipe');
  if (child.stdout) {
    createInterface(child.stdout).on('line', line => {
      if (line.trim() !== '' && !ROUTINE_LINE_PATTERN.test(line)) {
        console.log(line);
      }
    });
  }
  return child;
}

/** Ctrl-C also reaches `child`, so this process stays until the child has shut down. */
export function exitAfter(child: ChildProcess): void {
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => child.kill('SIGINT'));
  child.on('exit', exitCode => process.exit(exitCode ?? 1));
}

export async function areEmulatorsReady(): Promise<boolean> {
  const response = await fetch(`${FUNCTIONS_URL}/createOrganization`, {method: 'OPTIONS'}).catch(() => null);
  return response?.ok ?? false;
}
