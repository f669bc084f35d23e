import { randomUUID } from 'node:crypto';
import express from 'express';
import { isAuthorised } from './oauth.js';

const EVENT_ID = /^[a-v0-9]{5,1024}$/;

const REASONS = {
  400: 'invalid',
  401: 'authError',
  403: 'rateLimitExceeded',
  404: 'notFound',
  409: 'duplicate',
  410: 'deleted',
  429: 'rateLimitExceeded',
};

function refuse(res, code) {
  const reason = REASONS[code] ?? 'backendError';

  res.status(code).json({
    error: {
      code,
      message: reason,
      errors: [{ domain: 'global', reason, message: reason }],
    },
  });
}

export function calendarRoutes(google) {
  const router = express.Router().use(express.json());
  const answer = (res, status, body) =>
    google.losesReplies ? refuse(res, 502) : res.status(status).json(body);

  router.use((req, res, next) => {
    if (!isAuthorised(google, req)) return refuse(res, 401);
    if (google.outage) return refuse(res, google.outage);
    next();
  });

  router.param('calendarId', (req, res, next, id) => {
    req.events = google.calendars.get(id);
    if (!req.events) return refuse(res, 404);
    next();
  });

  router.post('/calendars', (req, res) => {
    const id = `${randomUUID()}@group.calendar.google.com`;
    google.calendars.set(id, new Map());
    answer(res, 200, { ...req.body, id });
  });

  router.get('/calendars/:calendarId', (req, res) =>
    answer(res, 200, { id: req.params.calendarId }),
  );

  router.post(
    '/calendars/:calendarId/events',
    ({ events, body: event }, res) => {
      if (!EVENT_ID.test(event.id)) return refuse(res, 400);
      if (events.has(event.id)) return refuse(res, 409);

      events.set(event.id, { status: 'confirmed', ...event });
      answer(res, 200, events.get(event.id));
    },
  );

  router.put(
    '/calendars/:calendarId/events/:id',
    ({ events, body, params: { id } }, res) => {
      if (!events.has(id)) return refuse(res, 404);

      events.set(id, { status: events.get(id).status, ...body, id });
      answer(res, 200, events.get(id));
    },
  );

  router.delete(
    '/calendars/:calendarId/events/:id',
    ({ events, params: { id } }, res) => {
      if (!events.has(id)) return refuse(res, 404);
      if (events.get(id).status === 'cancelled') return refuse(res, 410);

      events.get(id).status = 'cancelled';
      answer(res, 204);
    },
  );

  return router;
}
