import { sortChecks } from '@zonebook/domain/checklists';
import { joinFacts } from '@zonebook/domain/words';
import { MARGIN, WIDTH } from './sheet.js';

const SECTION_GAP = 17;
const HEADING_HEIGHT = 21;
const ROW_PADDING = 4.25;
const INSET = 8;
const LAST_COLUMN = 84;
const TEXT_WIDTH = WIDTH - LAST_COLUMN - 2 * INSET;

const RESULTS = new Map([
  [true, { label: '✓ Passed', color: '#166534' }],
  [false, { label: '✗ Failed', color: '#B42318', fill: '#FDE5E2' }],
  [null, { label: 'Not checked', color: '#5A6270' }],
]);

/** A heading stays on the page of the first `keepWith` points under it. */
export function drawHeading(sheet, title, { aside, keepWith }) {
  const { doc, palette } = sheet;

  doc.y += SECTION_GAP;
  const y = sheet.makeRoom(HEADING_HEIGHT + keepWith);

  sheet.write(title, 'heading', { y, color: palette.brandText });
  if (aside)
    sheet.write(aside, 'small', {
      y: y + 3,
      align: 'right',
      color: palette.muted,
    });
  doc.y = y + HEADING_HEIGHT;
}

/** Each row is `{ text, note?, label, color?, fill? }`. A filled row is set in bold. */
function drawTable(sheet, { title, aside, rows }) {
  if (rows.length === 0) return;

  const { doc, palette } = sheet;
  const styleOf = row => (row.fill ? 'strong' : 'body');
  const heightOf = row =>
    2 * ROW_PADDING +
    sheet.heightOf(row.text, styleOf(row), TEXT_WIDTH) +
    sheet.heightOf(row.note, 'small', TEXT_WIDTH);

  drawHeading(sheet, title, { aside, keepWith: heightOf(rows[0]) });

  for (const row of rows) {
    const height = heightOf(row);
    const top = sheet.makeRoom(height);
    const cell = { x: MARGIN + INSET, width: TEXT_WIDTH };

    if (row.fill) doc.rect(MARGIN, top, WIDTH, height).fill(row.fill);
    sheet.rule(top);
    sheet.write(row.text, styleOf(row), { ...cell, y: top + ROW_PADDING });
    if (row.note)
      sheet.write(row.note, 'small', {
        ...cell,
        color: row.fill ? palette.text : palette.muted,
      });
    sheet.write(row.label, 'strong', {
      y: top + ROW_PADDING,
      width: WIDTH - INSET,
      align: 'right',
      color: row.color,
    });

    doc.y = top + height;
    sheet.rule(doc.y);
  }
}

export function drawWorkDone(sheet, { report }) {
  drawHeading(sheet, 'Work done', { keepWith: 32 });
  sheet.write(report.workDone, 'prose');
}

export function drawChecklist(sheet, { report }) {
  const { passed, failed, notChecked } = sortChecks(report.checklist);
  const tally = (checks, word) =>
    checks.length > 0 && `${checks.length} ${word}`;

  drawTable(sheet, {
    title: 'Checklist',
    aside: joinFacts(
      tally(passed, 'passed'),
      tally(failed, 'failed'),
      tally(notChecked, 'not checked'),
    ),
    rows: report.checklist.map(check => ({
      text: check.item,
      note: check.note,
      ...RESULTS.get(check.ok),
    })),
  });
}

export function drawParts(sheet, { report }) {
  drawTable(sheet, {
    title: 'Parts used',
    rows: report.parts.map(part => ({
      text: part.name,
      label: `× ${part.qty}`,
    })),
  });
}
