module.exports = api => {
  // webpack needs ES modules to resolve each library's browser build.
  const isWebpack = api.caller(caller => caller?.name === 'babel-loader');

  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        { disableImportExportTransform: isWebpack },
      ],
    ],
    plugins: [
      ['module-resolver', { alias: { '@': './src' }, cwd: __dirname }],
      [
        'transform-inline-environment-variables',
        { include: ['PLANTROOM_API_URL'] },
      ],
      // The worklets plugin must be the last one.
      'react-native-worklets/plugin',
    ],
  };
};
