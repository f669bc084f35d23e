import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

const IDLE_SOCKET_MS = 120_000;
const IDLE_SWEEP_MS = 50;

/** Serves until `stop`, which lets the requests in flight finish. */
export async function serve(handler, { host, port }) {
  // An upload may take any time, for as long as it progresses.
  const server = createServer(
    { requestTimeout: 0, headersTimeout: IDLE_SOCKET_MS },
    handler,
  );
  server.setTimeout(IDLE_SOCKET_MS);

  await once(server.listen(port, host), 'listening');

  return {
    port: server.address().port,

    async stop() {
      // A keep-alive connection turns idle only once its last reply is sent.
      const sweep = setInterval(
        () => server.closeIdleConnections(),
        IDLE_SWEEP_MS,
      );
      await promisify(server.close).call(server);
      clearInterval(sweep);
    },
  };
}
