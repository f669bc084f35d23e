import { LIFETIME } from '@zonebook/domain/limits';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { uploads } from '../../db/schema/uploads.js';

export const uploadJobs = [
  {
    name: 'sweep_uploads',
    cron: '40 * * * *',
    async run({ db, storage, clock }) {
      const abandonedBefore = subDays(
        clock.now(),
        LIFETIME.unfinishedUploadDays,
      );

      await db.delete(uploads).where(lt(uploads.createdAt, abandonedBefore));
      await storage.removeUnfinishedBefore(abandonedBefore);
    },
  },
];
