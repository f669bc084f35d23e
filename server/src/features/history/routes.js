import { FILE_READERS } from '@zonebook/domain/roles';
import { searchSchema } from '@zonebook/domain/sites';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { getTimeline, listEditsOfRun } from './timeline.js';

export function historyRoutes({ db }) {
  const router = Router();

  router.get('/systems/:id/history', allow(FILE_READERS), async (req, res) => {
    const { cursor } = parse(searchSchema, req.query);
    res.json(await getTimeline(db, req.member, req.params.id, cursor));
  });

  router.get('/history/:id/edits', allow(FILE_READERS), async (req, res) => {
    const { cursor } = parse(searchSchema, req.query);
    res.json(await listEditsOfRun(db, req.member, req.params.id, cursor));
  });

  return router;
}
