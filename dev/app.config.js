const { expo } = require('../app.json');

module.exports = {
  name: `${expo.name} (dev)`,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { supportsTablet: true },
  web: { favicon: require.resolve(`../${expo.icon}`) },
};
