import {buildSync} from 'esbuild';
import {areEmulatorsReady, exitAfter, FUNCTIONS_BUILD_OPTIONS, spawnEmulators, spawnProcess} from './emulators';
import {requirePrerequisites} from './prerequisites';

function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

/** Runs a command on the running emulators, or else starts them for its duration. */
async function runWithEmulators([command = '', ...commandArguments]: string[]): Promise<void> {
  requirePrerequisites();
  if (await areEmulatorsReady()) {
    exitAfter(spawnProcess(command, commandArguments));
    return;
  }
  buildSync(FUNCTIONS_BUILD_OPTIONS);
  const script = [command, ...commandArguments].map(quoteShellArgument).join(' ');
  exitAfter(spawnEmulators('emulators:exec', ['--log-verbosity=QUIET', script]));
}

void runWithEmulators(process.argv.slice(2));
