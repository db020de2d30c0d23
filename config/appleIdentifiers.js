// Xcode expands $(AppIdentifierPrefix) to the team id and a period.
module.exports = {
  APP_GROUP: 'group.org.respruce.app',
  APP_KEYCHAIN_GROUP: '$(AppIdentifierPrefix)org.respruce.app',
  SHARED_KEYCHAIN_GROUP: '$(AppIdentifierPrefix)org.respruce.app.shared',
};
