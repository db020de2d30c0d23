const { DATABASE_NAME, REUSE_SERVERS } = require('./environment');

module.exports = async function dropDatabase() {
  if (REUSE_SERVERS) return;
  const { runMaintenanceQuery } = await import('../../server/test/support/testDatabase.js');
  await runMaintenanceQuery(`drop database if exists ${DATABASE_NAME} with (force)`);
};
