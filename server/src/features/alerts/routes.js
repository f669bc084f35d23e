import { MANAGERS } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { getAlerts } from './getAlerts.js';

export function alertRoutes(services) {
  const router = Router();

  router.get('/alerts', allow(MANAGERS), async (req, res) => {
    res.json(await getAlerts(services, req.member));
  });

  return router;
}
