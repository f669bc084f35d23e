import { FILE_READERS, MANAGERS } from '@zonebook/domain/roles';
import {
  searchSchema,
  siteSchema,
  siteSearchSchema,
} from '@zonebook/domain/sites';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { listCustomers } from './customers.js';
import { getSite } from './getSite.js';
import { listSites } from './listSites.js';
import { removeSite } from './removeSite.js';
import { createSite, updateSite } from './saveSite.js';

export function siteRoutes({ db }) {
  const router = Router();

  router.get('/customers', allow(MANAGERS), async (req, res) => {
    res.json(
      await listCustomers(db, req.member, parse(searchSchema, req.query)),
    );
  });

  router.get('/sites', allow(FILE_READERS), async (req, res) => {
    res.json(
      await listSites(db, req.member, parse(siteSearchSchema, req.query)),
    );
  });

  router.post('/sites', allow(MANAGERS), async (req, res) => {
    const site = parse(siteSchema, req.body);
    res.status(201).json(await createSite(db, req.member, site));
  });

  router.get('/sites/:id', allow(FILE_READERS), async (req, res) => {
    res.json(await getSite(db, req.member, req.params.id));
  });

  router.patch('/sites/:id', allow(MANAGERS), async (req, res) => {
    res.json(await updateSite(db, req.member, req.params.id, req.body));
  });

  router.delete('/sites/:id', allow(MANAGERS), async (req, res) => {
    res.json(await removeSite(db, req.member, req.params.id));
  });

  return router;
}
