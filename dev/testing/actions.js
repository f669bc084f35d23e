// What members do through the API. Each function gives the response.
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { bodyOf } from './client.js';
import { jpeg, signature } from './files.js';
import { server } from './testServer.js';

export const plan = ({ manager, site, system, technician }, fields) =>
  manager.post('/interventions', {
    siteId: site.id,
    systemId: system.id,
    technicianId: technician.id,
    type: 'maintenance',
    start: '2040-01-09T09:00:00Z',
    durationMin: 60,
    ...fields,
  });

/** Sends a photo, unless `bytes` and the fields say otherwise. */
export async function attach(member, system, { bytes, ...fields } = {}) {
  const file = bytes ?? (await jpeg());

  return member
    .request('post', '/attachments')
    .field({
      id: randomUUID(),
      systemId: system.id,
      kind: 'photo',
      fileName: 'IMG_4417.jpg',
      sizeBytes: file.length,
      ...fields,
    })
    .attach('file', file, 'file');
}

export const addAttachment = async (...details) => bodyOf(attach(...details));

export const submit = async ({ technician, intervention }, fields) =>
  technician.post(`/interventions/${intervention.id}/report/submit`, {
    workDone: 'Replaced the standby battery.',
    checklist: [{ item: 'Every detector walk-tested', ok: true }],
    parts: [{ name: 'Battery 12 V 7 Ah', qty: 1 }],
    minutesSpent: 40,
    signerName: 'Hana Dvořák',
    signature: await signature(),
    ...fields,
  });

/** Gives the response with its bytes as `body`, whatever its type. */
export const download = (member, path, query) =>
  member
    .get(path, query)
    .buffer()
    .parse((response, done) =>
      buffer(response).then(bytes => done(null, bytes), done),
    );

/** Follows Google's consent to where the app would take over. Gives `{ code, state }`. */
export async function giveConsent(admin) {
  const { url } = await bodyOf(admin.post('/company/calendar/consent'));

  return server.google.followConsent(new URL(url).search);
}

/** Gives a function that lists the live events in the company's calendar. */
export async function connectCalendar(admin) {
  await bodyOf(admin.post('/company/calendar', await giveConsent(admin)));
  const { company } = await bodyOf(admin.get('/me'));

  return () => server.google.eventsIn(company.calendarId);
}

export const codeMailedTo = address =>
  server.mail
    .sentTo(address)
    .at(-1)
    .text.match(/^\w{4}-\w{4}$/m)[0];

/** The path of each report link mailed to an address, oldest first. */
export const linksMailedTo = address =>
  server.mail
    .sentTo(address)
    .flatMap(mail => mail.text.match(/\/r\/\S+/) ?? []);
