import { CONSENT_RETURN_URL, consentSchema } from '@zonebook/domain/company';
import { Router } from 'express';
import { allow } from '../../http/allow.js';
import { parse } from '../../http/parse.js';
import {
  beginConsent,
  connectCalendar,
  disconnectCalendar,
  getCalendarStatus,
} from './connection.js';

export function calendarRoutes(services) {
  const router = Router();

  router.get('/company/calendar', allow('admin'), async (req, res) => {
    res.json(await getCalendarStatus(services, req.member));
  });

  router.post('/company/calendar/consent', allow('admin'), async (req, res) => {
    res.json(await beginConsent(services, req.member));
  });

  // Google will not redirect to an app's scheme on Android, so it comes by way of here.
  router.get('/calendar/callback', (req, res) => {
    const { code, state = '', error = 'access_denied' } = req.query;
    const outcome = code ? { code, state } : { error, state };
    res.redirect(`${CONSENT_RETURN_URL}?${new URLSearchParams(outcome)}`);
  });

  router.post('/company/calendar', allow('admin'), async (req, res) => {
    const consent = parse(consentSchema, req.body);
    res.json(await connectCalendar(services, req.member, consent));
  });

  router.delete('/company/calendar', allow('admin'), async (req, res) => {
    res.json(await disconnectCalendar(services, req.member));
  });

  return router;
}
