import { boardFilterSchema } from '@zonebook/domain/interventions';
import { ROLES } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { listInterventions } from './listInterventions.js';

export function boardRoutes({ db }) {
  const router = Router();

  router.get('/interventions', allow(ROLES), async (req, res) => {
    const filter = parse(boardFilterSchema, req.query);
    res.json(await listInterventions(db, req.member, filter));
  });

  return router;
}
