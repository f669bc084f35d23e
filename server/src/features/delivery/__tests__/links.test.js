import { download, linksMailedTo } from '@zonebook/dev/testing/actions';
import { visitor } from '@zonebook/dev/testing/client';
import { readPdf } from '@zonebook/dev/testing/files';
import { givenCompletedIntervention } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

async function givenLink(fields) {
  const world = await givenCompletedIntervention(fields);
  const links = () => linksMailedTo(world.site.customer.email);
  await server.runJobs();

  return { ...world, links, link: links()[0] };
}

test('the mailed link opens a page with the PDF one tap away', async () => {
  const { link } = await givenLink();
  const [pdfPath] = (await visitor.get(link)).text.match(/\/r\/[^"]+/);

  const { body } = await download(visitor, pdfPath);

  expect((await readPdf(body)).text).toContain('Replaced the standby battery.');
});

test('no link is queued before the PDF exists', async () => {
  const { manager, intervention } = await givenCompletedIntervention();

  const { body } = await manager.get(`/interventions/${intervention.id}`);

  expect(body).toMatchObject({ report: { pdfKey: null }, notifications: [] });
});

test.each([
  [29, 200],
  [30, 404],
])('after %d days the PDF’s link answers %d', async (days, status) => {
  const { link } = await givenLink();
  server.clock.advance({ days });

  expect((await visitor.get(`${link}/pdf`)).status).toBe(status);
});

test.each([
  ['altered', link => link.replace(/.{8}$/, 'AAAAAAAA')],
  ['cut short', link => link.slice(0, -5)],
])('a link that is %s gets a polite page', async (_case, spoil) => {
  const { link } = await givenLink();

  expect((await visitor.get(spoil(link))).text).toContain(
    'This link no longer works',
  );
});

test('a fresh link ends the earlier one', async () => {
  const { office, report, links } = await givenLink();

  await office.post(`/reports/${report.id}/link`);
  await server.runJobs();

  const responses = await Promise.all(links().map(link => visitor.get(link)));
  expect(responses.map(response => response.status)).toEqual([404, 200]);
});

test('users’ text stays text on the page', async () => {
  const { link } = await givenLink({
    site: { label: '<script>alert(1)</script>' },
  });

  const { text } = await visitor.get(link);

  expect(text).toContain('&lt;script&gt;');
  expect(text).not.toContain('<script>');
});
