import type {BuildOptions} from 'esbuild';
import {type ChildProcess, spawn} from 'node:child_process';
import {FUNCTIONS_URL, PROJECT_ID} from '../emulatorSettings';

export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  bundle: true,
  platform: 'node',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions'],
};

export function spawnProcess(command: string, commandArguments: string[]): ChildProcess {
  return spawn(command, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60'},
  });
}

export function spawnEmulators(
  command: 'emulators:start' | 'emulators:exec',
  extraArguments: string[] = [],
): ChildProcess {
  return spawnProcess('firebase', [
    command,
    '--config=firebase.dev.json',
    `--project=${PROJECT_ID}`,
    '--only=auth,firestore,functions',
    ...extraArguments,
  ]);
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
