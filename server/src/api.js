import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { accountRoutes } from './features/account/routes.js';
import { alertRoutes } from './features/alerts/routes.js';
import { attachmentRoutes } from './features/attachments/routes.js';
import { identify } from './features/auth/identify.js';
import { authRoutes } from './features/auth/routes.js';
import { boardRoutes } from './features/board/routes.js';
import { calendarRoutes } from './features/calendar/routes.js';
import { companyRoutes } from './features/company/routes.js';
import { deliveryRoutes } from './features/delivery/routes.js';
import { fileRoutes } from './features/files/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { historyRoutes } from './features/history/routes.js';
import { interventionRoutes } from './features/interventions/routes.js';
import { noticeRoutes } from './features/notices/routes.js';
import { planningRoutes } from './features/planning/routes.js';
import { reportRoutes } from './features/reports/routes.js';
import { siteRoutes } from './features/sites/routes.js';
import { syncRoutes } from './features/sync/routes.js';
import { systemRoutes } from './features/systems/routes.js';
import { teamRoutes } from './features/team/routes.js';
import { uploadRoutes } from './features/uploads/routes.js';
import { userRoutes } from './features/users/routes.js';
import { zoneRoutes } from './features/zones/routes.js';
import { answerErrors } from './http/answerErrors.js';
import { notFound } from './http/errors.js';
import { logRequests } from './http/logRequests.js';
import { readMembersJson, readSignInJson } from './http/parse.js';

const FEATURE_ROUTES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  userRoutes,
  companyRoutes,
  siteRoutes,
  systemRoutes,
  zoneRoutes,
  historyRoutes,
  attachmentRoutes,
  uploadRoutes,
  fileRoutes,
  boardRoutes,
  planningRoutes,
  interventionRoutes,
  reportRoutes,
  deliveryRoutes,
  noticeRoutes,
  alertRoutes,
  calendarRoutes,
  teamRoutes,
  syncRoutes,
];

/** Replies hold alarm codes, so no HTTP cache keeps one unless its route says so. */
function forbidCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApi(services) {
  const api = express();

  api.set('trust proxy', services.config.trustProxy);
  api.use(logRequests(services.logger), helmet(), compression(), forbidCaching);
  api.use('/auth', readSignInJson);
  api.use(identify(services.db), readMembersJson);
  api.use(FEATURE_ROUTES.map(routes => routes(services)));
  api.use((_req, _res, next) => next(notFound()));
  api.use(answerErrors(services.logger));

  return api;
}
