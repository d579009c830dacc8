import {relative} from 'node:path';

const MAX_BYTECODE_BYTES = 9_500_000;
const TOOLING_PATH_PATTERN = /^(dev|test|bench|scripts)[\\/]|\.test\.tsx?$/;

/** `sourcePaths` are absolute; `entryPath` is relative to the repository. */
export function checkBundleSources(entryPath: string, sourcePaths: string[]): void {
  // If the bundler changed its path format, no path would match the pattern and the check would always pass.
  if (!sourcePaths.some(path => relative(entryPath, path) === '')) {
    throw new Error(`sourcePaths must include entryPath ${entryPath}`);
  }
  const toolingPaths = sourcePaths.map(path => relative('.', path)).filter(path => TOOLING_PATH_PATTERN.test(path));
  if (toolingPaths.length > 0) {
    throw new Error(`The bundle of ${entryPath} holds development tooling: ${toolingPaths.join(', ')}`);
  }
}

export function checkBytecodeSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`The bytecode's sizeBytes must be at most ${MAX_BYTECODE_BYTES}; found ${sizeBytes}`);
  }
}
