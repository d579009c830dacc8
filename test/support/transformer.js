const {createTransformer} = require('babel-jest');
const {transformSync} = require('esbuild');
const {createHash} = require('node:crypto');
const {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} = require('node:fs');
const {extname, join} = require('node:path');

const CACHE_DIRECTORY = join(__dirname, '../../node_modules/.cache/jest-transformer');
const ESBUILD_LOADERS = {'.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx'};
const BABEL_SOURCE_PATTERN = /@flow|codegenNative|jest\.mock|useAnimated[A-Z]\w+[(<]|useDerivedValue[(<]/;
const WORKLET_PATTERN = /['"]worklet['"]/;
const SETTINGS_HASH = createHash('sha1')
  .update(readFileSync(__filename))
  .update(readFileSync(require.resolve('../../babel.config.js')))
  .update(readFileSync(require.resolve('../../package-lock.json')))
  .digest();

const babelTransformer = createTransformer();

// Babel is many times slower than esbuild, so a library file gets it only for Flow, codegen, mocks or worklets.
function needsBabel(source, filePath) {
  // Reanimated checks that its callers' handlers are worklets; its own run as plain functions.
  const hasWorklets = WORKLET_PATTERN.test(source) && !filePath.includes('react-native-reanimated');
  return !filePath.includes('node_modules') || hasWorklets || BABEL_SOURCE_PATTERN.test(source);
}

function compileFile(source, filePath, options) {
  if (needsBabel(source, filePath)) {
    return babelTransformer.process(source, filePath, options).code;
  }
  return transformSync(source, {
    loader: ESBUILD_LOADERS[extname(filePath)],
    format: 'cjs',
    jsx: 'automatic',
    tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
  }).code;
}

function getCacheKey(source, filePath) {
  return createHash('sha1').update(SETTINGS_HASH).update(filePath).update(source).digest('hex');
}

// Jest caches per project, so each project would compile the same files again.
function processWithSharedCache(source, filePath, options) {
  const cachePath = join(CACHE_DIRECTORY, getCacheKey(source, filePath));
  if (!existsSync(cachePath)) {
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, {recursive: true});
    writeFileSync(temporaryPath, compileFile(source, filePath, options));
    renameSync(temporaryPath, cachePath);
  }
  return {code: readFileSync(cachePath, 'utf8')};
}

module.exports = {getCacheKey, process: processWithSharedCache};
