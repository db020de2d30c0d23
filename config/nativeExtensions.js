module.exports = { plugins: [], ios: {}, android: {}, experiments: {} };
