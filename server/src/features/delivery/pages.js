import { LIFETIME } from '@zonebook/domain/limits';
import { formatReportNumber } from '@zonebook/domain/reports';
import { brandOf, cardAsHtml, ZONEBOOK_BRAND } from '../../branding/card.js';
import { loadVisitFacts } from '../interventions/visitFacts.js';
import { reportWording } from '../notices/wording.js';

export const DEAD_LINK_PAGE = cardAsHtml({
  ...ZONEBOOK_BRAND,
  title: 'This link no longer works',
  lead: `A report’s link lasts ${LIFETIME.reportLinkDays} days, or until a newer one is sent. Please ask the company that visited you for a fresh link.`,
  note: 'If you copied the address, check that you have all of it.',
});

export async function reportPage({ db, storage }, { report, link }) {
  const visit = await loadVisitFacts(db, report.interventionId);
  const { logoPath } = visit.company;
  const logo = logoPath && (await storage.read(logoPath));

  return cardAsHtml({
    ...brandOf(visit.company),
    ...reportWording(visit, report, link),
    title: `Intervention report ${formatReportNumber(report.number)}`,
    logoUrl: logo && `data:image/png;base64,${logo.toString('base64')}`,
    action: { label: 'Open the PDF', url: `${link.url}/pdf` },
  });
}
