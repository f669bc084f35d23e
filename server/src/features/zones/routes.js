import { FILE_READERS, MANAGERS } from '@zonebook/domain/roles';
import { searchSchema } from '@zonebook/domain/sites';
import { zoneChangesSchema, zoneSchema } from '@zonebook/domain/zones';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { addZone, deleteZone, listZones, updateZone } from './zones.js';

export function zoneRoutes(services) {
  const router = Router();

  router.get('/systems/:id/zones', allow(FILE_READERS), async (req, res) => {
    const filter = parse(searchSchema, req.query);
    res.json(await listZones(services.db, req.member, req.params.id, filter));
  });

  router.post('/systems/:id/zones', allow(MANAGERS), async (req, res) => {
    const zone = parse(zoneSchema, req.body);
    res
      .status(201)
      .json(await addZone(services, req.member, req.params.id, zone));
  });

  router.patch(
    '/systems/:systemId/zones/:id',
    allow(MANAGERS),
    async (req, res) => {
      const changes = parse(zoneChangesSchema, req.body);
      res.json(await updateZone(services, req.member, req.params, changes));
    },
  );

  router.delete(
    '/systems/:systemId/zones/:id',
    allow(MANAGERS),
    async (req, res) => {
      await deleteZone(services, req.member, req.params);
      res.status(204).end();
    },
  );

  return router;
}
