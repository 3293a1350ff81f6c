module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['CONTENT_URL'] }],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS, so `import()` becomes `require()` there.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
