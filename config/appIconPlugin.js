module.exports = ['expo-alternate-app-icons', []];
