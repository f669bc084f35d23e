import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { fullAddress } from '@zonebook/domain/sites';
import { SYSTEM_TYPE_LABELS } from '@zonebook/domain/systems';
import { formatInstant, formatSlot } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';

const LONG_DATE = 'EEEE d MMMM yyyy';

const when = (visit, datePattern) =>
  formatInstant(
    visit.start,
    visit.company.timeZone,
    `${datePattern} 'at' HH:mm`,
  );

const work = visit =>
  joinFacts(
    INTERVENTION_TYPE_LABELS[visit.type],
    SYSTEM_TYPE_LABELS[visit.system.type],
  );

const visitFacts = visit => [
  ['Date', formatInstant(visit.start, visit.company.timeZone, LONG_DATE)],
  ['Time', formatSlot(visit, visit.company.timeZone)],
  ['Address', fullAddress(visit.site)],
  ['Work', work(visit)],
];

/** Each wording is an e-mail's card, with its `subject`, and the text of an `sms`. */
const aboutVisit = (visit, title, sentence, facts) => ({
  title,
  facts,
  subject: `${title}: ${visit.site.label}, ${when(visit, 'EEE d MMM')}`,
  lead: sentence(when(visit, 'EEEE d MMMM')),
  sms: sentence(when(visit, 'EEE d MMM')),
});

export const bookedWording = visit =>
  aboutVisit(
    visit,
    'Visit booked',
    time => `${visit.company.name} will visit ${visit.site.label} on ${time}.`,
    visitFacts(visit),
  );

export const movedWording = visit =>
  aboutVisit(
    visit,
    'Visit moved',
    time =>
      `${visit.company.name} has moved its visit to ${visit.site.label}. It is now on ${time}.`,
    visitFacts(visit),
  );

export const cancelledWording = visit =>
  aboutVisit(
    visit,
    'Visit cancelled',
    time =>
      `${visit.company.name} has cancelled its visit to ${visit.site.label} on ${time}.`,
  );

export function reportWording(visit, report, link) {
  const { company, site } = visit;
  const format = (instant, pattern) =>
    formatInstant(instant, company.timeZone, pattern);

  return {
    title: 'Your report is ready',
    subject: `Your report for ${site.label}`,
    lead: `Here is the signed report of the visit by ${company.name} to ${site.label}.`,
    facts: [
      ['Date', format(report.submittedAt, `${LONG_DATE}, HH:mm`)],
      ['Work', work(visit)],
      ['Technician', visit.technicianName],
      ['Signed by', report.signerName],
    ],
    action: { label: 'View the report', url: link.url },
    note: `This link works until ${format(link.expiresAt, 'd MMMM yyyy')}. Save the PDF to keep it.`,
    sms: `${company.name}: your report for ${site.label}, signed ${format(report.submittedAt, "d MMM 'at' HH:mm")}, is ready. ${link.url}`,
  };
}
