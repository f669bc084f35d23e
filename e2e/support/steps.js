import { download, linksMailedTo } from '@zonebook/dev/testing/actions';
import { bodyOf, visitor } from '@zonebook/dev/testing/client';
import { jpeg, readPdf } from '@zonebook/dev/testing/files';
import { expect } from './fixtures.js';

const SIGNATURE = [
  [60, 260],
  [110, 160],
  [140, 280],
  [200, 190],
  [300, 230],
];

export async function drawOnPad({ page, control }, points = SIGNATURE) {
  const pad = await control('Signature pad', 'img').boundingBox();
  const moveTo = ([x, y]) =>
    page.mouse.move(pad.x + x, pad.y + y, { steps: 3 });

  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points) await moveTo(point);
  await page.mouse.up();
}

export async function openPad(phone) {
  await phone.tap('Review and sign');
  await phone.fill({ 'Signed by': 'Hana Dvořák' });
  await phone.tap('Tap to sign');
}

export async function sign(phone) {
  await openPad(phone);
  await drawOnPad(phone);
  await phone.tap('Done');
}

export async function signAndSubmit(phone) {
  await sign(phone);
  await phone.tap('Submit report');
}

export async function writeReport(
  phone,
  workDone = 'Replaced the standby battery.',
) {
  await phone.tap(/^(Start|Open report)$/);
  await phone.fill({ 'Work done': workDone });
}

export async function addTwoPhotos(phone) {
  await phone.tap('Add photos');
  await phone.pick('Gallery', {
    'Panel.jpg': await jpeg({ color: 'green' }),
    'Siren.jpg': await jpeg({ color: 'orange' }),
  });
  await phone.tap('Add 2 photos');
  await expect(phone.control(/^Siren.jpg/)).toBeVisible();
}

export async function pickTime(phone, time) {
  await phone.tap(/^Start:/);
  await phone.fill({ 'Pick a time': time });
  await phone.tap('OK');
}

export async function planFromPlanning(phone, time) {
  await phone.tap('Planning', 'tab');
  await phone.tap('Plan an intervention');
  await phone.tap(/^Site:/);
  await phone.answer(/Harbour Road Pharmacy/);
  await phone.tap(/^Technician:/);
  await phone.answer(/Amira Khan/);
  await pickTime(phone, time);
  await phone.tap('Plan it');
}

export async function addSiteWithSystem(phone, customer) {
  await phone.tap('Add your first site');
  await phone.fill({
    'Site name': 'Harbour Road Pharmacy',
    Address: '18 Harbour Road',
    'Town or city': 'Bristol',
    'Customer name': 'Dvořák & Daughters',
    ...customer,
  });
  await phone.tap('Save site');

  await phone.tap('Add a system');
  await phone.tap('Intrusion', 'radio');
  await phone.fill({ Brand: 'Honeywell', Model: 'Galaxy Flex 50' });
  await phone.tap('Save system');
  await expect(phone.control(/Honeywell/)).toBeVisible();
  await phone.tap('Back');
}

export async function openSystemFile(phone) {
  await phone.tap(/Harbour Road Pharmacy/);
  await phone.tap(/Honeywell/);
}

export const onServer = ({ manager, intervention }) =>
  bodyOf(manager.get(`/interventions/${intervention.id}`));

export async function pdfMailedTo(address) {
  await expect.poll(() => linksMailedTo(address)).toHaveLength(1);

  return readPdf(
    (await download(visitor, `${linksMailedTo(address)[0]}/pdf`)).body,
  );
}
