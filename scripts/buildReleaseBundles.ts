import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {checkBundleSources, checkBytecodeSize} from './bundleChecks';

const OUTPUT_DIRECTORY = resolve('build/bundles');
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {darwin: 'osx-bin', win32: 'win64-bin'};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin'}/hermesc`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {stdio: ['ignore', 'ignore', 'inherit']});
}

function printSize(path: string): void {
  console.log(`${path}: ${(statSync(path).size / 1e6).toFixed(2)} MB`);
}

/** Uses the flags of the Gradle release build. */
function buildAppBundle(platform: 'android' | 'ios', metroArguments: string[]): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    ...metroArguments,
  ]);
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  checkBundleSources('index.js', sources);

  runCommand(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);
  printSize(bytecodePath);
  checkBytecodeSize(statSync(bytecodePath).size);
}

/** Runs the same build as `firebase deploy`. */
function buildFunctionsBundle(): void {
  const metafilePath = `${OUTPUT_DIRECTORY}/functions.meta.json`;
  runCommand('npm', [
    'run',
    'build',
    '--workspace=functions',
    '--',
    `--metafile=${metafilePath}`,
    '--log-level=warning',
  ]);
  const {inputs} = JSON.parse(readFileSync(metafilePath, 'utf8')) as {inputs: object};
  checkBundleSources(
    'functions/src/index.ts',
    Object.keys(inputs).map(path => resolve('functions', path)),
  );
  printSize(resolve('functions/lib/index.js'));
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
buildFunctionsBundle();
buildAppBundle('android', process.argv.slice(2));
buildAppBundle('ios', process.argv.slice(2));
