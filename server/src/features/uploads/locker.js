import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ERRORS } from '@tus/server';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { uploads } from '../../db/schema/uploads.js';

const LEASE_END = sql`now() + interval '15 seconds'`;
const RENEW_EVERY_MS = 1000;
const ASK_EVERY_MS = 100;

/**
 * Lets one request at a time, across all processes, use an upload. The lock is a lease
 * in the upload's row: a slow transfer holds no database connection, and a dead process's
 * lock lapses. A request that finds it held asks the holder, often a cut connection, to stop.
 */
export const createLocker = db => ({
  newLock(id) {
    const lockHolder = randomUUID();
    let renewal;

    const change = (values, condition) =>
      db
        .update(uploads)
        .set(values)
        .where(and(eq(uploads.id, id), condition))
        .returning();
    const isFree = or(
      isNull(uploads.lockHolder),
      lt(uploads.lockedUntil, sql`now()`),
    );
    const isOurs = eq(uploads.lockHolder, lockHolder);

    async function take(signal) {
      while (!signal.aborted) {
        const [taken] = await change(
          { lockHolder, lockedUntil: LEASE_END, lockWanted: false },
          isFree,
        );
        if (taken) return;

        const [asked] = await change({ lockWanted: true });
        if (!asked) throw ERRORS.FILE_NOT_FOUND;
        await sleep(ASK_EVERY_MS);
      }
      throw ERRORS.ABORTED;
    }

    async function renew(stopRequest) {
      const [lease] = await change({ lockedUntil: LEASE_END }, isOurs);
      if (!lease || lease.lockWanted) stopRequest();
    }

    return {
      async lock(signal, stopRequest) {
        await take(signal);
        renewal = setInterval(
          () => renew(stopRequest).catch(stopRequest),
          RENEW_EVERY_MS,
        );
      },

      async unlock() {
        clearInterval(renewal);
        await change({ lockHolder: null }, isOurs);
      },
    };
  },
});
