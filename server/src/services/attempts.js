import { hash } from 'node:crypto';
import { RATES } from '@zonebook/domain/limits';
import { formatDuration } from '@zonebook/domain/words';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { tooMany } from '../http/errors.js';

const MINUTE_MS = 60_000;

/** Counts attempts in PostgreSQL, so that every process shares the count. */
export function createAttemptLimiter(db) {
  const limiters = {};
  for (const [rate, { attempts, seconds }] of Object.entries(RATES)) {
    limiters[rate] = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: 'attempts',
      tableCreated: true,
      keyPrefix: rate,
      points: attempts,
      duration: seconds,
    });
  }

  const keyOf = subject => hash('sha256', String(subject));

  return {
    /** Counts one attempt against a rate named in RATES, or throws a 429. */
    async spend(rate, subject) {
      try {
        await limiters[rate].consume(keyOf(subject));
      } catch (refusal) {
        if (!('msBeforeNext' in refusal)) throw refusal;

        const minutes = Math.ceil(refusal.msBeforeNext / MINUTE_MS);
        throw tooMany(
          `Too many attempts. Try again in ${formatDuration(minutes)}.`,
        );
      }
    },

    /** Gives back an attempt that proved honest. */
    refund: (rate, subject) => limiters[rate].reward(keyOf(subject)),

    reset: (rate, subject) => limiters[rate].delete(keyOf(subject)),
  };
}
