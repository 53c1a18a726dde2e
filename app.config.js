const { version } = require('./package.json');

module.exports = ({ config }) => {
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
  return {
    ...config,
    version,
    plugins: [
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    ],
    extra: {
      proxyUrl: process.env.PROXY_URL?.trim() || undefined,
      hasMapsKey: mapsKey !== undefined,
    },
  };
};
