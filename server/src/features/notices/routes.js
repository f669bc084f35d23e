import { MANAGERS } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { dismissNotice, resendNotice } from './failedNotices.js';

export function noticeRoutes(services) {
  const router = Router();

  router.post(
    '/notifications/:id/resend',
    allow(MANAGERS),
    async (req, res) => {
      res.json(await resendNotice(services.db, req.member, req.params.id));
    },
  );

  router.post(
    '/notifications/:id/dismiss',
    allow(MANAGERS),
    async (req, res) => {
      res.json(await dismissNotice(services, req.member, req.params.id));
    },
  );

  return router;
}
