import {
  accountDeletionSchema,
  forgottenPasswordSchema,
  passwordChangeSchema,
  passwordResetSchema,
  profileSchema,
} from '@zonebook/domain/auth';
import { changesTo } from '@zonebook/domain/fields';
import { ROLES } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { updateMember } from '../auth/profile.js';
import { deleteAccount } from './deleteAccount.js';
import { askForResetCode, changePassword, resetPassword } from './passwords.js';

export function accountRoutes(services) {
  const router = Router();

  router.patch('/me', allow(ROLES), async (req, res) => {
    const changes = parse(changesTo(profileSchema), req.body);
    res.json(await updateMember(services.db, req.member.id, changes));
  });

  router.post('/me/password', allow(ROLES), async (req, res) => {
    await changePassword(
      services,
      req.member,
      parse(passwordChangeSchema, req.body),
    );
    res.status(204).end();
  });

  router.delete('/me', allow(ROLES), async (req, res) => {
    await deleteAccount(
      services,
      req.member,
      parse(accountDeletionSchema, req.body),
    );
    res.status(204).end();
  });

  router.post('/auth/forgot-password', async (req, res) => {
    const { email } = parse(forgottenPasswordSchema, req.body);
    await askForResetCode(services, email, req.ip);
    res.status(204).end();
  });

  router.post('/auth/reset-password', async (req, res) => {
    res.json(
      await resetPassword(services, parse(passwordResetSchema, req.body)),
    );
  });

  return router;
}
