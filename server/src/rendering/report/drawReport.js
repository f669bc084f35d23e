// Runs on a worker thread.
import { buffer } from 'node:stream/consumers';
import { formatReportNumber } from '@zonebook/domain/reports';
import { paletteFor } from '../../branding/palette.js';
import { drawPageFurniture, drawSignature, footerHeight } from './closing.js';
import { drawFacts, drawMasthead } from './opening.js';
import { drawPhotos } from './photos.js';
import { drawChecklist, drawParts, drawWorkDone } from './sections.js';
import { createSheet, MARGIN } from './sheet.js';

const PARTS = [
  drawMasthead,
  drawFacts,
  drawWorkDone,
  drawChecklist,
  drawParts,
  drawPhotos,
  drawSignature,
  drawPageFurniture,
];

/** Takes `{ visit, report, photos, logoPath?, signaturePath? }` and gives the PDF's bytes. */
export function drawReport(content) {
  const { company } = content.visit;
  const sheet = createSheet({
    palette: paletteFor(company.brandColor),
    info: {
      Title: `Intervention report ${formatReportNumber(content.report.number)}`,
      Author: company.name,
      Creator: 'Zonebook',
    },
  });

  sheet.doc.addPage({
    size: 'A4',
    margins: {
      top: 40,
      left: MARGIN,
      right: MARGIN,
      bottom: footerHeight(sheet, company) + 14,
    },
  });
  for (const draw of PARTS) draw(sheet, content);
  sheet.doc.end();

  return buffer(sheet.doc);
}
