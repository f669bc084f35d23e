import { fileSizeSchema } from '@zonebook/domain/attachments';
import { ROLES } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { findFile } from './findFile.js';

/** The app keeps its own copies, and asks that the phone keep none that a sign-out would miss. */
const lifetimeFor = req =>
  req.get('Cache-Control') === 'no-store' ? 'no-store' : 'max-age=3600';

export function fileRoutes({ db, storage }) {
  const router = Router();

  router.get('/files/:key', allow(ROLES), async (req, res) => {
    const { size } = parse(fileSizeSchema, req.query);
    const file = await findFile(db, req.member, req.params.key, size);

    res
      .vary('Authorization')
      .download(storage.pathOf(file.key), file.fileName, {
        dotfiles: 'allow',
        headers: {
          'Content-Type': file.mime,
          'Cache-Control': `private, ${lifetimeFor(req)}, no-transform`,
          'Content-Security-Policy': "default-src 'none'; sandbox",
        },
      });
  });

  return router;
}
