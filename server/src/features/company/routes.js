import { companyChangesSchema } from '@zonebook/domain/company';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { receiveForm } from '../files/receiveForm.js';
import { setLogo, updateCompany, uploadLogo } from './company.js';
import { pictureReportPreview } from './reportPreview.js';

export function companyRoutes(services) {
  const { db, storage } = services;
  const router = Router();

  router.patch('/company', allow('admin'), async (req, res) => {
    const changes = parse(companyChangesSchema, req.body);
    res.json(await updateCompany(db, req.member, changes));
  });

  router.put('/company/logo', allow('admin'), async (req, res) => {
    const company = await receiveForm(
      { storage, req, maxBytes: MAX_BYTES.logo },
      (_fields, file) => uploadLogo(services, req.member, file),
    );
    res.json(company);
  });

  router.delete('/company/logo', allow('admin'), async (req, res) => {
    res.json(await setLogo(db, req.member, null));
  });

  router.get('/company/report-preview', allow('admin'), async (req, res) => {
    const picture = await pictureReportPreview(services, req.member);
    res.type('png').send(picture);
  });

  router.get('/time-zones', allow('admin'), (_req, res) => {
    res.json({
      items: ['UTC', ...Intl.supportedValuesOf('timeZone')],
      nextCursor: null,
    });
  });

  return router;
}
