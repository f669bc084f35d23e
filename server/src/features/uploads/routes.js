import { FILE_READERS } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { createTusServer, requireOwnUpload } from './resumable.js';

export function uploadRoutes(services) {
  const tus = createTusServer(services);
  const router = Router();

  async function continueOwnUpload(req, res) {
    await requireOwnUpload(services.db, req.member, req.params.id);
    await tus.handle(req, res);
  }

  router.post('/uploads', allow(FILE_READERS), (req, res) =>
    tus.handle(req, res),
  );
  router.head('/uploads/:id', allow(FILE_READERS), continueOwnUpload);
  router.patch('/uploads/:id', allow(FILE_READERS), continueOwnUpload);
  router.delete('/uploads/:id', allow(FILE_READERS), continueOwnUpload);

  return router;
}
