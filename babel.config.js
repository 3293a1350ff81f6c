module.exports = {
  // Hermes runs classes as they are, which makes for less bytecode.
  presets: [['module:@react-native/babel-preset', { unstable_transformProfile: 'hermes-stable' }]],
  plugins: [
    ['transform-inline-environment-variables', { include: ['CONTENT_URL'] }],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS, so `import()` becomes `require()` there.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
