import {
  attachmentChangesSchema,
  attachmentFilterSchema,
  attachmentSchema,
} from '@zonebook/domain/attachments';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { FILE_READERS, MANAGERS } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse, parseForm } from '../../http/parse.js';
import { receiveForm } from '../files/receiveForm.js';
import { addAttachment } from './addAttachment.js';
import { setWithdrawn, updateAttachment } from './editAttachment.js';
import {
  getAttachment,
  getFileOverview,
  listSiteAttachments,
  listSystemAttachments,
} from './readAttachments.js';

export function attachmentRoutes(services) {
  const { db, storage } = services;
  const router = Router();

  router.post('/attachments', allow(FILE_READERS), async (req, res) => {
    const attachment = await receiveForm(
      { storage, req, maxBytes: MAX_BYTES.attachment },
      (fields, file) =>
        addAttachment(
          services,
          req.member,
          parseForm(attachmentSchema, fields),
          file,
        ),
    );
    res.status(201).json(attachment);
  });

  router.get('/attachments/:id', allow(FILE_READERS), async (req, res) => {
    res.json(await getAttachment(db, req.member, req.params.id));
  });

  router.patch('/attachments/:id', allow(MANAGERS), async (req, res) => {
    const changes = parse(attachmentChangesSchema, req.body);
    res.json(
      await updateAttachment(services, req.member, req.params.id, changes),
    );
  });

  router.post(
    '/attachments/:id/withdraw',
    allow(MANAGERS),
    async (req, res) => {
      res.json(await setWithdrawn(services, req.member, req.params.id, true));
    },
  );

  router.post('/attachments/:id/restore', allow(MANAGERS), async (req, res) => {
    res.json(await setWithdrawn(services, req.member, req.params.id, false));
  });

  router.get(
    '/systems/:id/attachments',
    allow(FILE_READERS),
    async (req, res) => {
      const filter = parse(attachmentFilterSchema, req.query);
      res.json(
        await listSystemAttachments(db, req.member, req.params.id, filter),
      );
    },
  );

  router.get(
    '/systems/:id/attachments/overview',
    allow(FILE_READERS),
    async (req, res) => {
      res.json(await getFileOverview(db, req.member, req.params.id));
    },
  );

  router.get(
    '/sites/:id/attachments',
    allow(FILE_READERS),
    async (req, res) => {
      const filter = parse(attachmentFilterSchema, req.query);
      res.json(
        await listSiteAttachments(db, req.member, req.params.id, filter),
      );
    },
  );

  return router;
}
