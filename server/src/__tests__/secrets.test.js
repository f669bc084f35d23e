import {
  codeMailedTo,
  connectCalendar,
  download,
  linksMailedTo,
  plan,
  submit,
} from '@zonebook/dev/testing/actions';
import { bodyOf, visitor } from '@zonebook/dev/testing/client';
import { readPdf } from '@zonebook/dev/testing/files';
import {
  givenCompletedIntervention,
  givenIntervention,
  givenSystem,
  PASSWORD,
  uniqueMobile,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { sql } from 'drizzle-orm';

const MARKER = 'ALARMCODE4471';
const WITH_NOTES = { site: { accessNotes: MARKER }, system: { notes: MARKER } };

test('notes reach no message, event, page, PDF or log', async () => {
  const customer = { notifyBy: 'both', mobile: uniqueMobile() };
  const world = await givenSystem({
    ...WITH_NOTES,
    site: { accessNotes: MARKER, customer },
  });
  const events = await connectCalendar(world.admin);
  const intervention = await bodyOf(plan(world, { notes: MARKER }));
  const cancelled = await bodyOf(
    plan(world, { notes: MARKER, allowOverlap: true }),
  );
  const steps = [
    () => world.manager.post(`/interventions/${cancelled.id}/cancel`),
    () =>
      world.manager.patch(`/interventions/${intervention.id}`, {
        start: new Date(),
      }),
    () => world.technician.post(`/interventions/${intervention.id}/start`),
    () => submit({ ...world, intervention }),
  ];
  for (const step of steps) {
    await bodyOf(step());
    await server.runJobs();
  }

  const [link] = linksMailedTo(world.site.customer.email);
  const page = await visitor.get(link);
  const pdf = await readPdf((await download(visitor, `${link}/pdf`)).body);
  const outputs = [
    server.mail.messages,
    server.sms.messages,
    events(),
    page.text,
    pdf.text,
  ].map(JSON.stringify);

  expect(outputs.filter(output => !output.includes(world.site.label))).toEqual(
    [],
  );
  expect([...outputs, ...server.log].join()).not.toContain(MARKER);
});

test('a failed query is logged without its parameters', async () => {
  const err = await server.db
    .execute(sql`select ${MARKER}::integer`)
    .catch(error => error);

  server.services.logger.error({ err }, 'request failed');

  expect(server.log.at(-1)).toContain('22P02');
  expect(server.log.at(-1)).not.toContain(MARKER);
});

test('the log holds no token, password, code or link', async () => {
  const { office, site } = await givenCompletedIntervention();
  const { token } = await bodyOf(
    visitor.post('/auth/login', { email: office.email, password: PASSWORD }),
  );
  await office.post('/auth/forgot-password', { email: office.email });
  await server.runJobs();
  const [link] = linksMailedTo(site.customer.email);
  await visitor.get(link);

  const secrets = [
    token,
    office.token,
    PASSWORD,
    codeMailedTo(office.email),
    link.slice(-20),
  ];

  expect(secrets.filter(secret => server.log.join().includes(secret))).toEqual(
    [],
  );
});

test.each([
  ['planned', MARKER],
  ['completed', null],
])('with a %s job, a technician gets the notes %s', async (status, notes) => {
  const { technician, site } = await givenIntervention({
    ...WITH_NOTES,
    intervention: { status },
  });

  const { body } = await technician.get(`/sites/${site.id}`);

  expect(body).toMatchObject({ accessNotes: notes, systems: [{ notes }] });
});

test('office gets no notes of any kind', async () => {
  const { office, intervention } = await givenIntervention({
    ...WITH_NOTES,
    intervention: { notes: MARKER },
  });

  const seen = await bodyOf(office.get(`/interventions/${intervention.id}`));

  expect(JSON.stringify(seen)).not.toContain(MARKER);
});
