import { createApi } from './src/api.js';
import { readConfig } from './src/config.js';
import { migrateDatabase } from './src/db/database.js';
import { startJobs } from './src/jobs/runner.js';
import { serve } from './src/server.js';
import { closeServices, createServices } from './src/services/index.js';
import { createLogger } from './src/services/logger.js';

function readConfigOrExit() {
  try {
    return readConfig(process.env);
  } catch (error) {
    console.error(['Zonebook cannot start:', ...error.errors].join('\n  '));
    process.exit(1);
  }
}

const config = readConfigOrExit();
const logger = createLogger();
const services = createServices(config, logger);

await migrateDatabase(services.db);
const jobs = await startJobs(services);
const http = await serve(createApi(services), config);
logger.info({ host: config.host, port: http.port }, 'listening');

async function shutDown() {
  logger.info('finishing the work in flight');
  await Promise.all([http.stop(), jobs.stop()]);
  await closeServices(services);
  process.exit(0);
}

// A process that can no longer run jobs must not go on looking healthy.
jobs.promise.catch(err => {
  logger.fatal({ err }, 'the job runner stopped');
  process.exit(1);
});

process.once('SIGTERM', shutDown);
process.once('SIGINT', shutDown);
