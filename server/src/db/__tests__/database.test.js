import { server } from '@zonebook/dev/testing/testServer';

test('a connection that drops as a transaction begins is not lost to the pool', async () => {
  const pool = server.db.$client;
  pool.once('acquire', client => client.connection.stream.destroy());

  await expect(server.db.transaction(() => {})).rejects.toThrow('begin');

  expect(pool.idleCount).toBe(pool.totalCount);
});
