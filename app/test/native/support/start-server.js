const { fork } = require('node:child_process');

/** One server for the whole run, in a process of its own. */
module.exports = async () => {
  const server = fork(require.resolve('./server.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.testServer = server;
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server did not start. Its message is above.')));
  });
};
