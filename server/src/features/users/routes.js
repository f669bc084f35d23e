import { acceptInviteSchema } from '@zonebook/domain/auth';
import { accessChangesSchema, inviteSchema } from '@zonebook/domain/users';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { changeAccess } from './changeAccess.js';
import { acceptInvite, invite, resendInvite, revokeInvite } from './invites.js';
import { getUser, listUsers } from './readUsers.js';

export function userRoutes(services) {
  const { db } = services;
  const router = Router();

  router.get('/users', allow('admin'), async (req, res) => {
    res.json(await listUsers(db, req.member));
  });

  router.get('/users/:id', allow('admin'), async (req, res) => {
    res.json(await getUser(db, req.member, req.params.id));
  });

  router.patch('/users/:id', allow('admin'), async (req, res) => {
    const changes = parse(accessChangesSchema, req.body);
    res.json(await changeAccess(db, req.member, req.params.id, changes));
  });

  router.post('/users/invite', allow('admin'), async (req, res) => {
    const invitee = parse(inviteSchema, req.body);
    res.status(201).json(await invite(services, req.member, invitee));
  });

  router.post('/invites/:id/resend', allow('admin'), async (req, res) => {
    res.json(await resendInvite(services, req.member, req.params.id));
  });

  router.delete('/invites/:id', allow('admin'), async (req, res) => {
    await revokeInvite(db, req.member, req.params.id);
    res.status(204).end();
  });

  router.post('/auth/accept-invite', async (req, res) => {
    const acceptance = parse(acceptInviteSchema, req.body);
    res.json(await acceptInvite(services, acceptance));
  });

  return router;
}
