import { download } from '@zonebook/dev/testing/actions';
import { jpeg, pdf } from '@zonebook/dev/testing/files';
import { givenCompany } from '@zonebook/dev/testing/given';
import { storedIn } from '@zonebook/dev/testing/storage';
import { server } from '@zonebook/dev/testing/testServer';
import sharp from 'sharp';

const sendLogo = (admin, bytes) =>
  admin.request('put', '/company/logo').attach('file', bytes, 'logo.png');

test.each([
  [' 0b6672 ', '#0B6672'],
  ['#fa0', '#FFAA00'],
])('the colour "%s" is saved as %s', async (typed, saved) => {
  const { admin } = await givenCompany();

  expect(
    (await admin.patch('/company', { brandColor: typed })).body.brandColor,
  ).toBe(saved);
});

test.each([
  ['brandColor', 'red;"><script>'],
  ['timeZone', 'Europe/Bristol'],
  ['name', ' '],
])('%s "%s" is refused', async (field, value) => {
  const { admin } = await givenCompany();

  expect(
    (await admin.patch('/company', { [field]: value })).body.error.fields,
  ).toHaveProperty(field);
});

test('a logo must be a picture', async () => {
  const { admin } = await givenCompany();

  expect((await sendLogo(admin, await pdf())).status).toBe(415);
});

test('a replaced logo is removed from storage', async () => {
  const { admin } = await givenCompany();
  await sendLogo(admin, await jpeg());

  const { body } = await sendLogo(admin, await jpeg());
  await server.runWaitingJobs();

  expect(await storedIn('files')).toEqual([body.logoPath]);
});

test('the report preview is drawn in the saved colour', async () => {
  const { admin } = await givenCompany({ brandColor: '#AA3300' });

  const { body } = await download(admin, '/company/report-preview');

  expect((await sharp(body).raw().toBuffer()).toString('hex', 0, 3)).toBe(
    'aa3300',
  );
});
