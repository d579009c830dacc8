const {createTransformer} = require('babel-jest');
const {createHash} = require('node:crypto');
const {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const {presets, plugins} = require('../../babel.config');

const CACHE_DIRECTORY = join(__dirname, '../../node_modules/.cache/babel-jest');
const babelTransformer = createTransformer();

// Jest caches per project, so each of the three projects would compile the same files again.
function processWithSharedCache(source, filePath, options) {
  const cacheKey = createHash('sha1')
    .update(JSON.stringify([{presets, plugins}, filePath, source]))
    .digest('hex');
  const cachePath = join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cachePath)) {
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, {recursive: true});
    writeFileSync(temporaryPath, babelTransformer.process(source, filePath, options).code);
    renameSync(temporaryPath, cachePath);
  }
  return {code: readFileSync(cachePath, 'utf8')};
}

module.exports = {getCacheKey: babelTransformer.getCacheKey, process: processWithSharedCache};
