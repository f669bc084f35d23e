import { plan } from '@zonebook/dev/testing/actions';
import { givenSystem } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { sql } from 'drizzle-orm';

test.each([
  ['1 minute', 0],
  ['3 minutes', 1],
])(
  'a notice that another process took %s ago is sent %d times here',
  async (heldFor, count) => {
    const world = await givenSystem();
    await plan(world);
    await server.db.execute(sql`
    update graphile_worker._private_jobs set locked_by = 'another', locked_at = now() - ${heldFor}::interval`);

    await server.runScheduledJob('free_stuck_jobs');

    expect(server.mail.sentTo(world.site.customer.email)).toHaveLength(count);
  },
);
