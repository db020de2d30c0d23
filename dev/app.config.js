const { name, slug, version, scheme, userInterfaceStyle, extra } = require('../app.config');

// Serves JavaScript only. Native builds come from the root configuration.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra,
};
