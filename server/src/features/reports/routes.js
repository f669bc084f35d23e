import { draftSchema, signedReportSchema } from '@zonebook/domain/reports';
import { MANAGERS, ROLES } from '@zonebook/domain/roles';
import { MOVES } from '@zonebook/domain/statuses';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { acceptReport, dismissReport } from './heldReports.js';
import { getReport } from './readReports.js';
import { saveDraft } from './saveDraft.js';
import { submitReport } from './submitReport.js';

export function reportRoutes(services) {
  const { db } = services;
  const router = Router();

  router.put(
    '/interventions/:id/report',
    allow(MOVES.submit.by),
    async (req, res) => {
      const draft = parse(draftSchema, req.body);
      res.json(await saveDraft(services, req.member, req.params.id, draft));
    },
  );

  router.post(
    '/interventions/:id/report/submit',
    allow(MOVES.submit.by),
    async (req, res) => {
      const report = parse(signedReportSchema, req.body);
      res.json(await submitReport(services, req.member, req.params.id, report));
    },
  );

  router.get('/reports/:id', allow(ROLES), async (req, res) => {
    res.json(await getReport(db, req.member, req.params.id));
  });

  router.post(
    '/reports/:id/accept',
    allow(MOVES.acceptReport.by),
    async (req, res) => {
      res.json(await acceptReport(db, req.member, req.params.id));
    },
  );

  router.post('/reports/:id/dismiss', allow(MANAGERS), async (req, res) => {
    res.json(await dismissReport(services, req.member, req.params.id));
  });

  return router;
}
