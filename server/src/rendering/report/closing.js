import { formatReportNumber } from '@zonebook/domain/reports';
import { formatInstant } from '@zonebook/domain/time';
import { drawHeading } from './sections.js';
import { MARGIN, PAGE, WIDTH } from './sheet.js';

const PAD = { width: 220, height: 72 };
const FOOTER_WIDTH = WIDTH - 150;
const FOOTER_BASE = 28;

export function drawSignature(sheet, { visit, report, signaturePath }) {
  const { doc, palette } = sheet;
  const signedAt = formatInstant(
    report.submittedAt,
    visit.company.timeZone,
    "d MMMM yyyy 'at' HH:mm",
  );

  drawHeading(sheet, 'Customer’s signature', { keepWith: PAD.height });
  const top = doc.y;
  const beside = { x: MARGIN + PAD.width + 20, width: WIDTH - PAD.width - 20 };

  doc
    .roundedRect(MARGIN, top, PAD.width, PAD.height, 8)
    .lineWidth(0.6)
    .stroke(palette.hairline);
  if (signaturePath) {
    doc.image(signaturePath, MARGIN + 12, top + 10, {
      fit: [PAD.width - 24, PAD.height - 20],
      align: 'center',
      valign: 'center',
    });
  }

  sheet.write('SIGNED BY', 'label', {
    ...beside,
    y: top + 16,
    color: palette.muted,
  });
  sheet.write(report.signerName, 'strong', { ...beside, y: top + 28 });
  sheet.write(signedAt, 'small', {
    ...beside,
    y: doc.y + 1,
    color: palette.muted,
  });
}

const footerOf = company =>
  company.reportFooter.replace(/\s*\n\s*/g, ' · ') || company.name;

/** The height that each page keeps free at its foot. */
export const footerHeight = (sheet, company) =>
  FOOTER_BASE + sheet.heightOf(footerOf(company), 'small', FOOTER_WIDTH) + 8;

/** Draws the brand band, footer and page number on every page, once all are laid out. */
export function drawPageFurniture(sheet, { visit: { company }, report }) {
  const { doc, palette } = sheet;
  const { count } = doc.bufferedPageRange();
  const top = PAGE.height - footerHeight(sheet, company);
  const line = { y: top + 8, color: palette.muted };

  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    // Otherwise, writing in the margin would start a new page.
    doc.page.margins.bottom = 0;

    doc.rect(0, 0, PAGE.width, 12).fill(palette.brand);
    sheet.rule(top);
    sheet.write(footerOf(company), 'small', { ...line, width: FOOTER_WIDTH });
    sheet.write(
      `Report ${formatReportNumber(report.number)} · Page ${page + 1} of ${count}`,
      'small',
      { ...line, align: 'right' },
    );
  }
}
