import { registrationSchema, signInSchema } from '@zonebook/domain/auth';
import { ROLES } from '@zonebook/domain/roles';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import { endDuty } from '../team/tracking.js';
import { getProfile } from './profile.js';
import { registerCompany } from './register.js';
import { endSession } from './sessions.js';
import { signIn } from './signIn.js';

export function authRoutes(services) {
  const { db, attempts } = services;
  const router = Router();

  router.post('/auth/register', async (req, res) => {
    const registration = parse(registrationSchema, req.body);
    await attempts.spend('registrationsPerAddress', req.ip);
    res.status(201).json(await registerCompany(db, registration));
  });

  router.post('/auth/login', async (req, res) => {
    const credentials = parse(signInSchema, req.body);
    res.json(await signIn(services, credentials, req.ip));
  });

  router.post('/auth/logout', allow(ROLES), async (req, res) => {
    await endDuty(db, req.member.id);
    await endSession(db, req.member.tokenHash);
    res.status(204).end();
  });

  router.get('/me', allow(ROLES), async (req, res) => {
    res.json(await getProfile(db, req.member.id));
  });

  return router;
}
