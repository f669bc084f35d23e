const { fork } = require('node:child_process');
const { join } = require('node:path');

/**
 * Jest's global setup for the app. EXPO_PUBLIC_API_URL is a server that holds the demo
 * company. A POST to GIVEN_URL makes a fresh company there, with `givenIntervention`.
 */
module.exports = async function startAppServer() {
  globalThis.appServer = fork(join(__dirname, 'serveForApp.js'));

  const { apiUrl, givenUrl } = await new Promise((resolve, reject) => {
    globalThis.appServer
      .once('message', resolve)
      .once('exit', () => reject(new Error('The test server did not start.')));
  });
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: apiUrl,
    GIVEN_URL: givenUrl,
  });
};
