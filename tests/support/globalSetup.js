const { buildDevServer } = require('../../dev/backend/process');

module.exports = async function setUpTests() {
  buildDevServer();
};
