const { withAppDelegate } = require('expo/config-plugins');
const addLines = require('./addLines');

/**
 * With scenes, React Native starts only when one connects, and none does when iOS relaunches the
 * app for a location. So it is started here too. The wait lets a scene go first, because only its
 * start carries the link that opened the app; this call then does nothing.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) =>
    addLines(mod, 'background-launch', /reactNativeFactory = factory/, [
      'DispatchQueue.main.asyncAfter(deadline: .now() + 1) {',
      '  factory.rootViewFactory.initializeReactHost(',
      '    launchOptions: launchOptions,',
      '    bundleConfiguration: factory.bundleConfiguration,',
      '    devMenuConfiguration: RCTDevMenuConfiguration.default())',
      '}',
    ]),
  );
