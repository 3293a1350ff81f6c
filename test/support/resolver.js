const resolve = require('react-native-reanimated/jest/resolver');
const isUnused = require('../../unusedModules.config');

const EMPTY = require.resolve('metro-runtime/src/modules/empty-module.js');

module.exports = (request, options) => {
  const file = resolve(request, options);
  return isUnused(file) ? EMPTY : file;
};
