import { hash } from 'node:crypto';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { takeSnapshot } from './snapshot.js';

export function syncRoutes(services) {
  const router = Router();

  router.get('/sync', allow('technician'), async (req, res) => {
    const snapshot = JSON.stringify(await takeSnapshot(services, req.member));
    const etag = `W/"${hash('sha1', snapshot, 'base64url')}"`;

    // Express's own check gives no 304 to clients that also send "no-cache", as fetch does.
    res.status(req.get('If-None-Match') === etag ? 304 : 200);
    res.set('ETag', etag).type('json').send(snapshot);
  });

  return router;
}
