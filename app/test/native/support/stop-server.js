const events = require('node:events');

module.exports = async () => {
  globalThis.testServer.disconnect();
  await events.once(globalThis.testServer, 'exit');
};
