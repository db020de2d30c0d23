const { APP_GROUP, SHARED_KEYCHAIN_GROUP } = require('../../config/appleIdentifiers');

module.exports = {
  type: 'widget',
  name: 'RespruceWidgets',
  displayName: 'Respruce',
  bundleIdentifier: '.widgets',
  // Buttons in a live activity need iOS 17.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups': [APP_GROUP],
    'keychain-access-groups': [SHARED_KEYCHAIN_GROUP],
  },
};
