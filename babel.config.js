module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // typebox uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'react-native-worklets/plugin',
      {
        bundleMode: true,
        strictGlobal: true,
        // A worklet in src/device imports the engine on its own runtime instead of capturing it.
        importForwarding: { relativePaths: ['src/device'] },
      },
    ],
  ],
};
