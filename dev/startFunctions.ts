import type {CallableName} from '../domain/callables';
import {FUNCTIONS_URL} from './emulatorSettings';

/** The Functions emulator starts a process for a function's first request, which can outlast the app's timeout. */
export async function startFunctions(names: CallableName[]): Promise<void> {
  for (const name of names) {
    await fetch(`${FUNCTIONS_URL}/${name}`, {method: 'OPTIONS'});
  }
}
