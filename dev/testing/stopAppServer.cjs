const { once } = require('node:events');

module.exports = async function stopAppServer() {
  globalThis.appServer.disconnect();
  await once(globalThis.appServer, 'exit');
};
