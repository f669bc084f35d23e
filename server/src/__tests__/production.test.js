import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { givenCompany, siteInput } from '@zonebook/dev/testing/given';
import { startServerProcess } from '@zonebook/dev/testing/serverProcess';
import { until } from '@zonebook/dev/testing/storage';
import { server } from '@zonebook/dev/testing/testServer';
import { readConfig } from '../config.js';

test('the server has no default secret', () => {
  expect(() => readConfig({})).toThrow(
    expect.objectContaining({
      errors: expect.arrayContaining(['SECRET_KEY is not set']),
    }),
  );
});

test('SIGTERM lets a request in flight finish', async () => {
  const { manager } = await givenCompany();
  const production = await startServerProcess(server.services.config);
  const request = httpRequest(`${production.url}/sites`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${manager.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = production.stop('SIGTERM');
  await until(() =>
    fetch(`${production.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(
    request.end(JSON.stringify(siteInput())),
    'response',
  );

  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
});
