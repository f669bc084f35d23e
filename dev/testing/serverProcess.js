import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the production entry point in a process of its own, with a stack's `config`. */
export async function startServerProcess(
  config,
  { port = 0, root = REPOSITORY } = {},
) {
  const child = spawn(process.execPath, [join(root, 'server/index.js')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: config.databaseUrl,
      PORT: port,
      PUBLIC_URL: config.publicUrl,
      SECRET_KEY: config.secretKey,
      STORAGE_DIR: config.storageDir,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
    },
  });
  const exited = once(child, 'exit');
  const log = createInterface(child.stdout);

  const [listening] = await Promise.race([
    once(log, 'line'),
    exited.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  const actualPort = JSON.parse(listening).port;

  return {
    pid: child.pid,
    port: actualPort,
    url: `http://127.0.0.1:${actualPort}`,

    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
