// Jest caches transforms per project, so a cold run would transform all of React
// Native twice. Babel's output is the same for iOS and Android.
const fs = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest').createTransformer();

function transformOnce(source, sourcePath, options) {
  const directory = path.join(options.config.cacheDirectory, 'babel');
  const cachePath = path.join(
    directory,
    babelJest.getCacheKey(source, sourcePath, {...options, configString: ''}),
  );
  if (!fs.existsSync(cachePath)) {
    // The rename keeps another worker from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    const result = babelJest.process(source, sourcePath, options);
    fs.mkdirSync(directory, {recursive: true});
    fs.writeFileSync(temporaryPath, JSON.stringify(result));
    fs.renameSync(temporaryPath, cachePath);
  }
  return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
}

module.exports = {
  canInstrument: true,
  getCacheKey: babelJest.getCacheKey,
  process: transformOnce,
};
