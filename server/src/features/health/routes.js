import { sql } from 'drizzle-orm';
import { Router } from 'express';

export function healthRoutes({ db }) {
  const router = Router();

  router.get('/health', async (_req, res) => {
    await db.execute(sql`select 1`);
    res.json({ status: 'ok' });
  });

  return router;
}
