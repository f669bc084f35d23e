import escape from 'escape-html';
import { paletteFor } from './palette.js';

const FONT = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

function masthead({ senderName, logoUrl }, palette) {
  return logoUrl
    ? `<img src="${escape(logoUrl)}" alt="${escape(senderName)}" style="max-width:220px;max-height:56px">`
    : `<strong style="font-size:19px;color:${palette.brandText}">${escape(senderName)}</strong>`;
}

const factRow = ([label, value], palette) => `<tr>
  <td style="padding:11px 16px 11px 0;border-top:1px solid ${palette.hairline};color:${palette.muted};white-space:nowrap;vertical-align:top">${escape(label)}</td>
  <td style="padding:11px 0;border-top:1px solid ${palette.hairline};font-weight:600;text-align:right">${escape(value)}</td>
</tr>`;

const codeBox = (code, palette) =>
  `<p style="margin:20px 0;padding:16px;border-radius:12px;background:${palette.brandTint};font-size:28px;font-weight:700;letter-spacing:3px;text-align:center">${escape(code)}</p>`;

const button = ({ label, url }, palette) =>
  `<a href="${escape(url)}" style="display:block;margin-top:20px;padding:14px;border-radius:28px;background:${palette.brand};color:${palette.onBrand};border:1px solid ${palette.brandText};font-weight:600;text-align:center;text-decoration:none">${escape(label)}</a>`;

/**
 * The one layout of every e-mail and web page. Styles are inline for mail clients.
 * Takes `{ senderName, brandColor, logoUrl?, title, lead, facts?, code?, action?, note?, footer? }`.
 */
export function cardAsHtml(card) {
  const {
    title,
    lead,
    facts = [],
    code,
    action,
    note = '',
    footer = '',
  } = card;
  const palette = paletteFor(card.brandColor);

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:${palette.page};color:${palette.text};font:16px/1.5 ${FONT};overflow-wrap:anywhere">
<div style="max-width:480px;margin:0 auto;padding:24px;border-top:6px solid ${palette.brand};border-radius:14px;background:${palette.paper}">
${masthead(card, palette)}
<h1 style="margin:20px 0 8px;font-size:24px;line-height:1.25">${escape(title)}</h1>
<p style="margin:0 0 16px">${escape(lead)}</p>
<table role="presentation" style="width:100%;border-collapse:collapse;font-size:15px">${facts.map(fact => factRow(fact, palette)).join('')}</table>
${code ? codeBox(code, palette) : ''}
${action ? button(action, palette) : ''}
<p style="margin:16px 0 0;color:${palette.muted};font-size:14px">${escape(note)}</p>
</div>
<p style="max-width:480px;margin:16px auto 0;color:${palette.muted};font-size:13px;text-align:center;white-space:pre-line">${escape(footer)}</p>
</body>
</html>`;
}

export function cardAsText({ lead, facts = [], code, action, note, footer }) {
  const factLines = facts
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
  const link = action && `${action.label}:\n${action.url}`;

  return [lead, factLines, code, link, note, footer]
    .filter(Boolean)
    .join('\n\n');
}

export const brandOf = company => ({
  senderName: company.name,
  brandColor: company.brandColor,
  footer: company.reportFooter,
});

export const ZONEBOOK_BRAND = { senderName: 'Zonebook', brandColor: '#0B1B32' };
