import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

function findMatches(path, pattern) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]);
}

test('the Android manifest removes every permission of a library except the network ones', () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => findMatches(path, /android\.permission\.(\w+)/g));
  const removedPermissions = findMatches('android/app/src/main/AndroidManifest.xml', /\.(\w+)" tools:node="remove"/g);

  expect(new Set(libraryPermissions.filter(name => !removedPermissions.includes(name)))).toEqual(
    new Set(['INTERNET', 'ACCESS_NETWORK_STATE']),
  );
});

test('Info.plist registers exactly the bundled fonts', () => {
  const fontFiles = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

  expect(findMatches('ios/Saabhar/Info.plist', /<string>fonts\/(.+)<\/string>/g).sort()).toEqual(fontFiles.sort());
});

test.each(['android/app/build.gradle', 'ios/Saabhar/SceneDelegate.swift', 'ios/bundleJavaScript.sh'])(
  'the debug entry that %s names exists',
  path => {
    const entryPaths = findMatches(path, /\b(dev\/[\w/]+)/g).map(moduleName => `${moduleName}.js`);

    expect(entryPaths.filter(existsSync)).toEqual(['dev/phone/index.js']);
  },
);

test('the iOS release build fails with the name of a missing setting', () => {
  const env = {CONFIGURATION: 'Release', SAABHAR_FIREBASE_API_KEY: 'key'};

  expect(spawnSync('ios/bundleJavaScript.sh', {env, encoding: 'utf8'})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SAABHAR_FIREBASE_PROJECT_ID'),
  });
});
