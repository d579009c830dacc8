import {resolve} from 'node:path';
import {checkBundleSources, checkBytecodeSize} from '../../scripts/bundleChecks';

test.each(['dev/emulatorClients.ts', 'test/fakes/billing.ts', 'domain/plan.test.ts'])(
  'checkBundleSources names %s as tooling',
  path => {
    expect(() => checkBundleSources('index.js', [resolve('index.js'), resolve(path)])).toThrow(`tooling: ${path}`);
  },
);

test("checkBundleSources accepts a library's own dev directory", () => {
  const sourcePaths = [resolve('index.js'), resolve('node_modules/library/dev/index.js')];

  expect(() => checkBundleSources('index.js', sourcePaths)).not.toThrow();
});

test('checkBundleSources refuses paths among which it cannot find the entry', () => {
  expect(() => checkBundleSources('index.js', ['/index.js'])).toThrow('must include entryPath index.js');
});

test('checkBytecodeSize refuses one byte more than 9.5 MB', () => {
  expect(() => checkBytecodeSize(9_500_000)).not.toThrow();
  expect(() => checkBytecodeSize(9_500_001)).toThrow('found 9500001');
});
