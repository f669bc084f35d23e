// The app's Jest files run as a phone, so the server that they talk to has a process of its own.
import { startJobs } from '@zonebook/server/jobs/runner';
import { serve } from '@zonebook/server/server';
import express from 'express';
import { seedOnce } from '../demo/seed.js';
import { exitUnlessPostgresAnswers } from '../database.js';
import { givenIntervention } from './given.js';
import { server, startTestServer, stopTestServer } from './testServer.js';

await exitUnlessPostgresAnswers();
await startTestServer();
await seedOnce();
const jobs = await startJobs(server.services);

const setUp = express().post('/', express.json(), async (req, res) =>
  res.json(await givenIntervention(req.body)),
);
const { port } = await serve(setUp, { host: '127.0.0.1', port: 0 });

process.send({ apiUrl: server.url, givenUrl: `http://127.0.0.1:${port}` });

process.once('disconnect', async () => {
  await jobs.stop();
  await stopTestServer();
  process.exit();
});
