import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { formatReportNumber } from '@zonebook/domain/reports';
import { fullAddress } from '@zonebook/domain/sites';
import { SYSTEM_TYPE_LABELS, systemName } from '@zonebook/domain/systems';
import { dayOf, formatInstant, formatTime } from '@zonebook/domain/time';
import { formatDuration, joinFacts } from '@zonebook/domain/words';
import { MARGIN, WIDTH } from './sheet.js';

const LOGO_BOX = [240, 52];
const PADDING = 14;
const FACT_WIDTH = (WIDTH - 4 * PADDING) / 3;

export function drawMasthead(sheet, { visit, report, logoPath }) {
  const { doc, palette } = sheet;
  const top = doc.y;

  sheet.write('INTERVENTION REPORT', 'label', {
    y: top + 10,
    align: 'right',
    color: palette.muted,
  });
  sheet.write(`No. ${formatReportNumber(report.number)}`, 'name', {
    y: top + 22,
    align: 'right',
    color: palette.brandText,
  });

  if (logoPath)
    doc.image(logoPath, MARGIN, top, { fit: LOGO_BOX, valign: 'center' });
  else
    sheet.write(visit.company.name, 'name', {
      y: top + 16,
      width: WIDTH - 150,
      color: palette.brandText,
    });

  sheet.write(visit.site.label, 'title', {
    y: Math.max(doc.y, top + LOGO_BOX[1]) + 18,
  });
  sheet.write(fullAddress(visit.site), 'body', {
    y: doc.y + 2,
    color: palette.muted,
  });
  doc.y += 14;
}

function describeTimes({ startedAt, company: { timeZone } }, { submittedAt }) {
  const signed = formatTime(submittedAt, timeZone);
  if (!startedAt || startedAt > submittedAt) return `Signed at ${signed}`;

  const isSameDay = dayOf(startedAt, timeZone) === dayOf(submittedAt, timeZone);
  return `Started ${formatInstant(startedAt, timeZone, isSameDay ? 'HH:mm' : 'd MMM HH:mm')}, signed ${signed}`;
}

function factRows({ visit, report }) {
  const { system, company } = visit;

  return [
    [
      { label: 'CUSTOMER', value: visit.customer.name },
      {
        label: 'SYSTEM',
        value: systemName(system),
        detail: joinFacts(
          SYSTEM_TYPE_LABELS[system.type],
          system.serial && `Serial ${system.serial}`,
        ),
      },
      { label: 'WORK', value: INTERVENTION_TYPE_LABELS[visit.type] },
    ],
    [
      {
        label: 'TECHNICIAN',
        value: visit.technicianName,
        detail: company.name,
      },
      {
        label: 'DATE',
        value: formatInstant(
          report.submittedAt,
          company.timeZone,
          'd MMMM yyyy',
        ),
        detail: describeTimes(visit, report),
      },
      { label: 'TIME SPENT', value: formatDuration(report.minutesSpent) },
    ],
  ];
}

export function drawFacts(sheet, content) {
  const { doc, palette } = sheet;
  const rows = factRows(content);
  const heightOf = ({ value, detail }) =>
    13 +
    sheet.heightOf(value, 'strong', FACT_WIDTH) +
    sheet.heightOf(detail, 'small', FACT_WIDTH);
  const [firstHeight, secondHeight] = rows.map(row =>
    Math.max(...row.map(heightOf)),
  );

  const top = doc.y;
  const height = firstHeight + secondHeight + 3 * PADDING - 4;
  doc.roundedRect(MARGIN, top, WIDTH, height, 8).fill(palette.brandTint);

  rows.forEach((row, rowIndex) => {
    const y = top + PADDING + rowIndex * (firstHeight + PADDING - 4);

    row.forEach(({ label, value, detail }, column) => {
      const cell = {
        x: MARGIN + PADDING + column * (FACT_WIDTH + PADDING),
        width: FACT_WIDTH,
      };

      sheet.write(label, 'label', { ...cell, y, color: palette.muted });
      sheet.write(value, 'strong', { ...cell, y: y + 12 });
      if (detail)
        sheet.write(detail, 'small', {
          ...cell,
          y: doc.y + 1,
          color: palette.muted,
        });
    });
  });
  doc.y = top + height;
}
