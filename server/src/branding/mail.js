import { brandOf, cardAsHtml, cardAsText, ZONEBOOK_BRAND } from './card.js';

const LOGO_ID = 'logo@zonebook';

/** Mails a card in the company's branding or, without a company, in Zonebook's. */
export function mailCard(
  { mailer, storage },
  { to, subject, company, ...content },
) {
  const logo = company?.logoPath && {
    cid: LOGO_ID,
    filename: 'logo.png',
    path: storage.pathOf(company.logoPath),
  };
  const card = {
    ...(company ? brandOf(company) : ZONEBOOK_BRAND),
    ...content,
    logoUrl: logo && `cid:${LOGO_ID}`,
  };

  return mailer.send({
    to,
    subject,
    senderName: card.senderName,
    text: cardAsText(card),
    html: cardAsHtml(card),
    attachments: logo ? [logo] : [],
  });
}
