const [, ...alternateIcons] = require('./appIcons.json');

// The first icon is the app's own, which app.config.js sets.
module.exports = [
  'expo-alternate-app-icons',
  alternateIcons.map(({ id, fileName }) => ({
    name: id,
    ios: `./assets/icons/ios/${fileName}.png`,
    android: {
      foregroundImage: `./assets/icons/android/${fileName}.png`,
      // The foreground covers it, but the plugin makes an adaptive icon only if it is set.
      backgroundColor: '#FFFFFF',
    },
  })),
];
