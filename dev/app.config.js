const path = require('node:path');

const { getConfig } = require('expo/config');

// The device services read `extra`. Native settings are omitted, because dev/ is never prebuilt.
const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  scheme: exp.scheme,
  userInterfaceStyle: exp.userInterfaceStyle,
  extra: exp.extra,
  platforms: [...exp.platforms, 'web'],
};
