import { startingChecklist } from '@zonebook/domain/checklists';
import { dayOf, instantAt } from '@zonebook/domain/time';
import { getProfile } from '../auth/profile.js';

function specimenFor(company, now) {
  const todayAt = hours =>
    instantAt(dayOf(now, company.timeZone), hours * 60, company.timeZone);
  const [first, second, third] = startingChecklist('intrusion');

  return {
    visit: {
      company,
      type: 'maintenance',
      startedAt: todayAt(9),
      technicianName: 'Your technician',
      customer: { name: 'Your customer' },
      site: {
        label: 'Example site',
        address: '1 High Street',
        city: 'Anytown',
      },
      system: { type: 'intrusion', brand: '', model: '', serial: '' },
    },
    report: {
      number: 1,
      submittedAt: todayAt(10),
      minutesSpent: 60,
      signerName: 'Your customer',
      workDone:
        'This example shows how your reports look. The technician’s account of the work goes here.',
      checklist: [
        { ...first, ok: true },
        { ...second, ok: true },
        {
          ...third,
          ok: false,
          note: 'A failed check stands out, with its note.',
        },
      ],
      parts: [{ name: 'Battery 12 V 7 Ah', qty: 1 }],
      omittedPhotoCount: 0,
    },
    photos: [],
  };
}

/** A PNG of an example report's first page, drawn by the renderer of real reports. */
export async function pictureReportPreview(
  { db, clock, storage, renderer },
  member,
) {
  const { company } = await getProfile(db, member.id);
  const pdf = await renderer.drawReport({
    ...specimenFor(company, clock.now()),
    logoPath: company.logoPath && storage.pathOf(company.logoPath),
  });

  return Buffer.from(await renderer.pictureFirstPage(pdf));
}
