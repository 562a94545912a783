const path = require('node:path');
const webpack = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** These publish JSX or worklets, which only Babel compiles. */
const UNTRANSPILED_PACKAGES = [
  'react-native-actions-sheet',
  'react-native-awesome-gallery',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];

/**
 * `isRelease` selects the release builds of React and the libraries. The
 * output stays unminified, so that it builds quickly and stacks are readable.
 */
module.exports = function createWebpackConfig({ isRelease = false } = {}) {
  const nodeEnv = isRelease ? 'production' : 'development';

  return {
    name: `preview-${nodeEnv}`,
    mode: 'development',
    context: ROOT_DIRECTORY,
    entry: './dev/index.tsx',
    output: { filename: 'preview.js', publicPath: '/', pathinfo: false },
    devtool: isRelease ? false : 'cheap-module-source-map',
    optimization: { nodeEnv },
    cache: {
      type: 'filesystem',
      buildDependencies: {
        config: [__filename, path.join(ROOT_DIRECTORY, 'babel.config.js')],
      },
    },
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      // `.web.js` selects the libraries' own browser builds.
      extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
    },
    module: {
      // A lazy chunk could not be loaded with the network off.
      parser: { javascript: { dynamicImportMode: 'eager' } },
      rules: [
        { test: /\.js$/, resolve: { fullySpecified: false } },
        {
          test: /\.(js|tsx?)$/,
          include: [
            'App.tsx',
            'src',
            'dev',
            ...UNTRANSPILED_PACKAGES.map(name => `node_modules/${name}/`),
          ].map(includedPath => path.join(ROOT_DIRECTORY, includedPath)),
          // Their own dependencies are CommonJS, which Babel's ES imports would break.
          exclude: /node_modules\/.+\/node_modules\//,
          loader: 'babel-loader',
          options: {
            cwd: ROOT_DIRECTORY,
            envName: nodeEnv,
            cacheDirectory: true,
          },
        },
        { test: /\.(png|jpg)$/, type: 'asset/inline' },
        { test: /\.(ttf|woff2)$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: !isRelease,
        'process.env.JEST_WORKER_ID': 'undefined',
      }),
      // Optional dependencies of jsPDF features that the preview does not use.
      new webpack.IgnorePlugin({
        resourceRegExp: /^(canvg|dompurify|html2canvas)$/,
        contextRegExp: /jspdf/,
      }),
    ],
    stats: 'errors-warnings',
    infrastructureLogging: { level: 'warn' },
    devServer: {
      host: '127.0.0.1',
      static: path.join(__dirname, 'public'),
      historyApiFallback: true,
      hot: false,
      client: {
        logging: 'warn',
        overlay: { warnings: false, runtimeErrors: false },
      },
      proxy: [
        {
          context: ['/api/'],
          target: `http://127.0.0.1:${process.env.API_PORT}`,
          pathRewrite: { '^/api': '' },
          ws: true,
        },
      ],
    },
  };
};
