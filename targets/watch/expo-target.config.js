module.exports = {
  type: 'watch',
  name: 'RespruceWatch',
  displayName: 'Respruce',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
};
