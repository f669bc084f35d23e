import { PDF } from '@zonebook/domain/fileTypes';
import { reportFileName } from '@zonebook/domain/reports';
import { ROLES } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { sendFreshLink } from './deliverReport.js';
import { followLink } from './links.js';
import { DEAD_LINK_PAGE, reportPage } from './pages.js';

export function deliveryRoutes(services) {
  const router = Router();

  async function requireLiveLink(req, res, next) {
    req.linked = await followLink(services, req.params.token);

    if (req.linked) next();
    else res.status(404).send(DEAD_LINK_PAGE);
  }

  router.get('/r/:token', requireLiveLink, async (req, res) => {
    res.send(await reportPage(services, req.linked));
  });

  router.get('/r/:token/pdf', requireLiveLink, (req, res) => {
    const { report } = req.linked;

    res.sendFile(services.storage.pathOf(report.pdfKey), {
      dotfiles: 'allow',
      headers: {
        'Content-Type': PDF,
        'Content-Disposition': `inline; filename="${reportFileName(report)}"`,
      },
    });
  });

  router.post('/reports/:id/link', allow(ROLES), async (req, res) => {
    res.json(await sendFreshLink(services, req.member, req.params.id));
  });

  return router;
}
