import { randomUUID } from 'node:crypto';
import { PASSWORD, siteInput, uniqueEmail } from '@zonebook/dev/testing/given';

export const ANYONE = 'anyone';
const ADMIN = ['admin'];
const MANAGERS = ['admin', 'manager'];
const TECHNICIAN = ['technician'];
const NOT_OFFICE = ['admin', 'manager', 'technician'];
const MEMBERS = [...NOT_OFFICE, 'office'];

const slot = ({ technician }) => ({
  technicianId: technician.id,
  start: '2040-01-09T09:00:00Z',
  durationMin: 60,
});
const visit = world => ({
  ...slot(world),
  siteId: world.site.id,
  systemId: world.system.id,
  type: 'repair',
  notes: '',
});
const reportText = {
  workDone: 'Done.',
  minutesSpent: 5,
  signerName: 'Hana',
  checklist: [],
  parts: [],
  photoIds: [],
};
const withCode = {
  email: 'a@b.example',
  code: 'AAAA-AAAA',
  password: PASSWORD,
};
const list = { search: '', cursor: '' };

/**
 * Every route: `[method and path, who may call it, the record that :id names, input]`.
 * The record may also be named by the input. Input is a GET's query, or a body.
 */
export const ROUTES = [
  ['GET /health', ANYONE],
  [
    'POST /auth/register',
    ANYONE,
    null,
    () => ({
      email: uniqueEmail(),
      password: PASSWORD,
      companyName: 'A',
      timeZone: 'UTC',
    }),
  ],
  [
    'POST /auth/login',
    ANYONE,
    null,
    ({ office }) => ({ email: office.email, password: PASSWORD }),
  ],
  ['POST /auth/accept-invite', ANYONE, null, { ...withCode, name: 'Tom' }],
  ['POST /auth/forgot-password', ANYONE, null, { email: 'a@b.example' }],
  ['POST /auth/reset-password', ANYONE, null, withCode],
  ['GET /calendar/callback', ANYONE, null, { code: 'a', state: 'b' }],
  ['GET /r/:token', ANYONE],
  ['GET /r/:token/pdf', ANYONE],

  ['POST /auth/logout', MEMBERS],
  ['GET /me', MEMBERS],
  ['PATCH /me', MEMBERS, null, { name: 'Sam', phone: '' }],
  ['DELETE /me', MEMBERS, null, { password: 'a guess' }],
  [
    'POST /me/password',
    MEMBERS,
    null,
    { currentPassword: PASSWORD, newPassword: PASSWORD },
  ],
  ['PATCH /me/tracking', TECHNICIAN, null, { onDuty: true }],
  ['PUT /me/position', TECHNICIAN, null, { lat: 1, lng: 1, accuracyM: 1 }],
  ['GET /sync', TECHNICIAN],

  ['GET /users', ADMIN],
  ['GET /users/:id', ADMIN, 'user'],
  [
    'PATCH /users/:id',
    ADMIN,
    'user',
    { role: 'office', active: true, siteScope: null },
  ],
  ['POST /users/invite', ADMIN, null, { email: 'a@b.example', role: 'office' }],
  ['POST /invites/:id/resend', ADMIN, 'invite'],
  ['DELETE /invites/:id', ADMIN, 'invite'],
  [
    'PATCH /company',
    ADMIN,
    null,
    { name: 'A', brandColor: '#123456', reportFooter: '', timeZone: 'UTC' },
  ],
  ['PUT /company/logo', ADMIN],
  ['DELETE /company/logo', ADMIN],
  ['GET /company/report-preview', ADMIN],
  ['GET /company/calendar', ADMIN],
  ['POST /company/calendar/consent', ADMIN],
  ['POST /company/calendar', ADMIN, null, { code: 'a', state: 'b' }],
  ['DELETE /company/calendar', ADMIN],
  ['GET /time-zones', ADMIN],

  ['GET /customers', MANAGERS, null, list],
  ['GET /sites', NOT_OFFICE, null, { ...list, archived: false }],
  ['POST /sites', MANAGERS, null, () => siteInput({ lat: 1, lng: 1 })],
  ['GET /sites/:id', NOT_OFFICE, 'site'],
  [
    'PATCH /sites/:id',
    MANAGERS,
    'site',
    ({ site }) => siteInput({ customerId: site.customerId }),
  ],
  ['DELETE /sites/:id', MANAGERS, 'site'],
  ['GET /sites/:id/attachments', NOT_OFFICE, 'site', list],
  [
    'POST /sites/:id/systems',
    MANAGERS,
    'site',
    { type: 'fire', installedOn: '2020-02-29' },
  ],
  ['GET /systems/:id', NOT_OFFICE, 'system'],
  ['PATCH /systems/:id', MANAGERS, 'system', { type: 'fire', notes: '' }],
  ['GET /systems/:id/zones', NOT_OFFICE, 'system', list],
  ['POST /systems/:id/zones', MANAGERS, 'system', { number: 2, name: 'Loft' }],
  [
    'PATCH /systems/:systemId/zones/:id',
    MANAGERS,
    'zone',
    { number: 3, name: 'Loft' },
  ],
  ['DELETE /systems/:systemId/zones/:id', MANAGERS, 'zone'],
  ['GET /systems/:id/history', NOT_OFFICE, 'system', { cursor: '' }],
  ['GET /history/:id/edits', NOT_OFFICE, 'editRun', { cursor: '' }],

  [
    'GET /systems/:id/attachments',
    NOT_OFFICE,
    'system',
    { ...list, kind: 'plan' },
  ],
  ['GET /systems/:id/attachments/overview', NOT_OFFICE, 'system'],
  [
    'POST /attachments',
    NOT_OFFICE,
    'system',
    ({ system }) => ({
      id: randomUUID(),
      systemId: system.id,
      kind: 'photo',
      fileName: 'a.jpg',
      sizeBytes: 1,
    }),
  ],
  ['GET /attachments/:id', NOT_OFFICE, 'attachment'],
  [
    'PATCH /attachments/:id',
    MANAGERS,
    'attachment',
    { caption: 'Panel', kind: 'plan' },
  ],
  ['POST /attachments/:id/withdraw', MANAGERS, 'attachment'],
  ['POST /attachments/:id/restore', MANAGERS, 'attachment'],
  ['GET /files/:key', NOT_OFFICE, 'file'],
  ['POST /uploads', NOT_OFFICE],
  ['HEAD /uploads/:id', TECHNICIAN, 'upload'],
  ['PATCH /uploads/:id', TECHNICIAN, 'upload'],
  ['DELETE /uploads/:id', TECHNICIAN, 'upload'],

  ['GET /technicians', [...MANAGERS, 'office']],
  ['GET /team', MANAGERS],
  ['GET /alerts', MANAGERS],
  [
    'GET /planning',
    MANAGERS,
    null,
    () => ({ from: new Date().toISOString().slice(0, 10), days: 2 }),
  ],
  [
    'GET /planning/clash',
    MANAGERS,
    null,
    world => ({ ...slot(world), start: new Date() }),
  ],
  [
    'GET /interventions',
    MEMBERS,
    null,
    { status: 'completed', from: '2020-01-01', cursor: '' },
  ],
  ['POST /interventions', MANAGERS, 'site', visit],
  ['GET /interventions/:id', MEMBERS, 'intervention'],
  ['PATCH /interventions/:id', MANAGERS, 'intervention', slot],
  [
    'POST /interventions/:id/start',
    TECHNICIAN,
    'intervention',
    () => ({ startedAt: new Date() }),
  ],
  ['POST /interventions/:id/cancel', MANAGERS, 'intervention'],
  [
    'POST /interventions/:id/invoice',
    ['office'],
    'intervention',
    { invoiceRef: 'INV-1' },
  ],
  ['PUT /interventions/:id/report', TECHNICIAN, 'intervention', reportText],
  [
    'POST /interventions/:id/report/submit',
    TECHNICIAN,
    'intervention',
    { ...reportText, signature: 'a' },
  ],
  ['GET /reports/:id', MEMBERS, 'report'],
  ['POST /reports/:id/accept', MANAGERS, 'report'],
  ['POST /reports/:id/dismiss', MANAGERS, 'report'],
  ['POST /reports/:id/link', MEMBERS, 'report'],
  ['POST /notifications/:id/resend', MANAGERS, 'notice'],
  ['POST /notifications/:id/dismiss', MANAGERS, 'notice'],
].map(([name, roles, record, input]) => ({
  name,
  roles,
  record,
  inputFor: world => (typeof input === 'function' ? input(world) : input),
}));

export function call(
  route,
  caller,
  world,
  { id = world[route.record]?.id, input = route.inputFor(world) } = {},
) {
  const [method, pattern] = route.name.split(' ');
  const path = pattern
    .replace(':systemId', world.system.id)
    .replace(/:(id|key|token)/, id);
  const request = caller.request(method.toLowerCase(), path);

  return method === 'GET' ? request.query(input) : request.send(input);
}
