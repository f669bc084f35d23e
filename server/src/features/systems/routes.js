import { FILE_READERS, MANAGERS } from '@zonebook/domain/roles';
import { systemChangesSchema, systemSchema } from '@zonebook/domain/systems';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { getSystem } from './getSystem.js';
import { createSystem, updateSystem } from './saveSystem.js';

export function systemRoutes(services) {
  const { db } = services;
  const router = Router();

  router.post('/sites/:id/systems', allow(MANAGERS), async (req, res) => {
    const system = parse(systemSchema, req.body);
    res
      .status(201)
      .json(await createSystem(services, req.member, req.params.id, system));
  });

  router.get('/systems/:id', allow(FILE_READERS), async (req, res) => {
    res.json(await getSystem(db, req.member, req.params.id));
  });

  router.patch('/systems/:id', allow(MANAGERS), async (req, res) => {
    const changes = parse(systemChangesSchema, req.body);
    res.json(await updateSystem(services, req.member, req.params.id, changes));
  });

  return router;
}
