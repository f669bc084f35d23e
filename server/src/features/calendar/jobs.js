import { eq } from 'drizzle-orm';
import { interventions } from '../../db/schema/interventions.js';
import { syncEvent, syncEventLater } from './syncEvent.js';

export const calendarJobs = [
  { name: 'sync_event', run: syncEvent },
  {
    name: 'retry_events',
    cron: '10 * * * *',
    async run({ db }) {
      const unsynced = await db
        .select()
        .from(interventions)
        .where(eq(interventions.calendarState, 'not_synced'));

      for (const intervention of unsynced)
        await db.transaction(tx => syncEventLater(tx, intervention));
    },
  },
];
