const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');
const esbuild = require('esbuild');

// The worklets plugin in babel.config.js is for Metro only.
const babelTransformer = createTransformer({
  configFile: false,
  presets: ['module:@react-native/babel-preset'],
});

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
const FLOW_PACKAGE_PATH = /node_modules[\\/]@?react-native[\\/]/;

const transformerKey = JSON.stringify([
  readFileSync(__filename, 'utf8'),
  esbuild.version,
  require('@react-native/babel-preset/package.json').version,
]);

/** esbuild is many times faster, but only Babel parses Flow and hoists `jest.mock` calls. */
function needsBabel(source, filePath) {
  return FLOW_PACKAGE_PATH.test(filePath) || source.includes('jest.mock(');
}

/** A Jest transformer. */
module.exports = {
  getCacheKey(source, filePath) {
    return createHash('sha256')
      .update(transformerKey)
      .update(filePath)
      .update(source)
      .digest('hex');
  },
  process(source, filePath, options) {
    if (needsBabel(source, filePath)) {
      return babelTransformer.process(source, filePath, options);
    }
    return esbuild.transformSync(source, {
      sourcefile: filePath,
      loader: LOADERS[path.extname(filePath)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      sourcemap: true,
    });
  },
};
