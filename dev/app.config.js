const { existsSync } = require('node:fs');
const path = require('node:path');

// Expo looks for .env in this directory, but the native build's map keys are in the root's.
const ENV_PATH = path.join(__dirname, '../.env');
if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);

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
