import { MANAGERS } from '@zonebook/domain/roles';
import { positionSchema, trackingSchema } from '@zonebook/domain/tracking';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { listTeam } from './listTeam.js';
import { savePosition, updateTracking } from './tracking.js';

export function teamRoutes(services) {
  const router = Router();

  router.get('/team', allow(MANAGERS), async (req, res) => {
    res.json(await listTeam(services, req.member));
  });

  router.patch('/me/tracking', allow('technician'), async (req, res) => {
    res.json(
      await updateTracking(
        services,
        req.member,
        parse(trackingSchema, req.body),
      ),
    );
  });

  router.put('/me/position', allow('technician'), async (req, res) => {
    await savePosition(services, req.member, parse(positionSchema, req.body));
    res.status(204).end();
  });

  return router;
}
