import { eq } from 'drizzle-orm';
import { members } from '../../db/schema/members.js';
import { positions } from '../../db/schema/positions.js';
import { memberFields } from '../auth/profile.js';
import { forgetPositionUnlessTracked } from './tracking.js';

export const teamJobs = [
  {
    name: 'forget_positions',
    cron: '*/5 * * * *',
    async run({ db, clock }) {
      const located = await db
        .select(memberFields)
        .from(members)
        .innerJoin(positions, eq(positions.memberId, members.id));

      for (const member of located)
        await forgetPositionUnlessTracked(db, member, clock.now());
    },
  },
];
