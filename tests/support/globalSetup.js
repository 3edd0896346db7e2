const { buildDevServer } = require('../../dev/backend/process');

module.exports = async function setUpTests() {
  // The workers inherit this, so that no test depends on the machine's time zone.
  process.env.TZ = 'Australia/Sydney';
  buildDevServer();
};
