import {
  interventionChangesSchema,
  interventionSchema,
  planningRangeSchema,
  slotSchema,
} from '@zonebook/domain/interventions';
import { MANAGERS } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { describeClash } from './availability.js';
import { changeIntervention } from './changeIntervention.js';
import { planIntervention } from './planIntervention.js';
import { listPlanning, listTechnicians } from './readPlanning.js';

export function planningRoutes({ db }) {
  const router = Router();

  router.get('/technicians', allow(MANAGERS, 'office'), async (req, res) => {
    res.json(await listTechnicians(db, req.member));
  });

  router.get('/planning', allow(MANAGERS), async (req, res) => {
    const range = parse(planningRangeSchema, req.query);
    res.json(await listPlanning(db, req.member, range));
  });

  router.get('/planning/clash', allow(MANAGERS), async (req, res) => {
    const slot = parse(slotSchema, req.query);
    res.json({ clash: await describeClash(db, req.member, slot) });
  });

  router.post('/interventions', allow(MANAGERS), async (req, res) => {
    const intervention = parse(interventionSchema, req.body);
    res.status(201).json(await planIntervention(db, req.member, intervention));
  });

  router.patch('/interventions/:id', allow(MANAGERS), async (req, res) => {
    const changes = parse(interventionChangesSchema, req.body);
    res.json(await changeIntervention(db, req.member, req.params.id, changes));
  });

  return router;
}
