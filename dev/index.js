import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startJobs } from '@zonebook/server/jobs/runner';
import { createLogger } from '@zonebook/server/services/logger';
import { DEV_DATABASE_URL, exitUnlessPostgresAnswers } from './database.js';
import { DEMO_PASSWORD, PEOPLE } from './demo/people.js';
import { seedOnce } from './demo/seed.js';
import { startStack } from './stack.js';
import { adoptStack } from './testing/testServer.js';

const ROOT = join(import.meta.dirname, '..');
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
const PORTS = {
  api: Number(process.env.PORT ?? 4000),
  phone: 8081,
  preview: 8082,
};

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal).address;

await exitUnlessPostgresAnswers();

const host = lan ? lanAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${PORTS.api}`;
const settings = {
  databaseUrl: DEV_DATABASE_URL,
  storageDir: join(ROOT, '.data'),
  logger: createLogger({ level: 'warn' }),
};

const startExpo = (folder, port, ...options) =>
  spawn(process.execPath, [EXPO, 'start', '--port', port, ...options], {
    cwd: join(ROOT, folder),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      BROWSER: 'none',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const bundlers = [
  startExpo('app', PORTS.phone, '--dev-client', lan ? '--lan' : '--localhost'),
  startExpo('dev/preview', PORTS.preview, '--localhost'),
];

process.on('exit', () => bundlers.forEach(bundler => bundler.kill()));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => process.exit());

console.log('Starting Zonebook. The first start also builds the demo company.');

// Seeding puts the clock back, so it has a server that nobody else can be using.
const seeding = await startStack(settings);
adoptStack(seeding);
await seedOnce();
await seeding.stop();

const { services } = await startStack({ ...settings, host, port: PORTS.api });
await startJobs(services);

console.log(`
Zonebook is running. Ctrl-C stops it.

  Browser preview    http://localhost:${PORTS.preview}
  Mail and SMS sent  ${apiUrl}/dev/inbox
  API                ${apiUrl}
  Metro, for a phone http://${lan ? host : 'localhost'}:${PORTS.phone}

Test logins, all with the password ${DEMO_PASSWORD}:

${Object.values(PEOPLE)
  .map(({ role, email }) => `  ${role.padEnd(18)} ${email}`)
  .join('\n')}
`);
