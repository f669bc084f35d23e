import { addAttachment, download, submit } from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import { picture, readPdf } from '@zonebook/dev/testing/files';
import {
  givenCompletedIntervention,
  givenStartedIntervention,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

async function pdfOf({ office, intervention }) {
  await server.runJobs();
  const { report } = await bodyOf(
    office.get(`/interventions/${intervention.id}`),
  );

  return readPdf((await download(office, `/files/${report.pdfKey}`)).body);
}

test('the PDF holds the whole report', async () => {
  const world = await givenCompletedIntervention({
    company: { reportFooter: 'Registered in England' },
  });

  const { text } = await pdfOf(world);

  const expected = [
    'No. 0001',
    'Dvořák & Daughters',
    '18 Harbour Road, Bristol',
    'Honeywell Galaxy Flex 50',
    'Amira Khan',
    '40 min',
    'Replaced the standby battery.',
    'Every detector walk-tested',
    'Battery 12 V 7 Ah',
    'Hana Dvořák',
    'Registered in England',
    'Page 1 of 1',
  ];
  expect(expected.filter(words => !text.includes(words))).toEqual([]);
});

test.each([
  'Łukasz Dvořák Ŵ',
  '4,7 kΩ W',
  'Έλεγχος σειρήνας',
  'Проверка датчика',
  '<b>bold</b>',
])('"%s" prints as it was typed', async workDone => {
  const { text } = await pdfOf(
    await givenCompletedIntervention({ report: { workDone } }),
  );

  expect(text).toContain(workDone.normalize());
});

test('the PDF shows the logo and the brand colour', async () => {
  const world = await givenCompletedIntervention({
    company: { brandColor: '#FFE9A8' },
  });
  await world.admin
    .request('put', '/company/logo')
    .attach(
      'file',
      await picture({ color: '#FF00AA' }).png().toBuffer(),
      'logo',
    );

  const { shows } = await pdfOf(world);

  expect([shows('#FF00AA'), shows('#FFE9A8')]).toEqual([true, true]);
});

test('a long text runs over numbered pages to its last word', async () => {
  const workDone = `${'Checked every cable in the riser. '.repeat(500)}Finished.`;

  const { text, pageCount } = await pdfOf(
    await givenCompletedIntervention({ report: { workDone } }),
  );

  expect(text).toMatch(
    new RegExp(`Page 2 of .*Finished\\..*Page ${pageCount} of ${pageCount}`),
  );
});

test('the PDF holds every photo, also those not yet previewed', async () => {
  const world = await givenStartedIntervention();
  const photos = await Promise.all(
    Array.from({ length: 13 }, () =>
      addAttachment(world.technician, world.system),
    ),
  );
  await submit(world, { photoIds: photos.map(photo => photo.id) });

  expect((await pdfOf(world)).photoCount).toBe(13);
});

test('the PDF notes a photo that was left out', async () => {
  const { text } = await pdfOf(
    await givenCompletedIntervention({ report: { omittedPhotoCount: 1 } }),
  );

  expect(text).toContain('1 photo shown at signing could not be sent');
});

test('later branding does not alter a PDF', async () => {
  const world = await givenCompletedIntervention();
  const before = await pdfOf(world);

  await world.admin.patch('/company', { reportFooter: 'A new footer' });
  await world.admin.post(`/reports/${world.report.id}/link`);

  expect((await pdfOf(world)).text).toBe(before.text);
});
