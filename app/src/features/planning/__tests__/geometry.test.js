import {
  columnWidthFor,
  dropSlot,
  layOutBlocks,
  MINUTE_HEIGHT,
} from '../geometry';

const job = (time, durationMin) => ({
  technicianId: 'amira',
  start: `2027-01-07T${time}:00+01:00`,
  durationMin,
});

const layOut = (...jobs) =>
  layOutBlocks(jobs, {
    columns: ['2027-01-07', '2027-01-08'].map(day => ({
      day,
      technicianId: 'amira',
    })),
    columnWidth: 100,
    timeZone: 'Europe/Paris',
  });

const across = blocks => blocks.map(({ left, width }) => [left, width]);

test('overlapping jobs sit side by side, and the next has the whole column again', () => {
  const blocks = layOut(job('09:00', 60), job('09:30', 60), job('10:30', 60));

  expect(across(blocks)).toEqual([
    [0, 50],
    [50, 50],
    [0, 100],
  ]);
});

test('a 15-minute job is drawn tall enough to read, and hides no other', () => {
  const blocks = layOut(job('09:00', 15), job('09:15', 60));

  expect(blocks).toMatchObject([
    { height: 30 * MINUTE_HEIGHT, left: 0 },
    { left: 50 },
  ]);
});

test('a job across midnight shows on both days', () => {
  expect(layOut(job('23:00', 180))).toMatchObject([
    { column: 0, from: 23 * 60, height: 60 * MINUTE_HEIGHT },
    { column: 1, from: 0, height: 120 * MINUTE_HEIGHT, isContinued: true },
  ]);
});

test('a job that ends at midnight stays on its own day', () => {
  expect(layOut(job('23:00', 60))).toHaveLength(1);
});

test.each([
  [
    'snaps to 15 minutes',
    { dy: 25, fingerX: 150 },
    { column: 1, minutes: 555 },
  ],
  [
    'stays in the grid',
    { dy: 9000, fingerX: -40 },
    { column: 0, minutes: 1425 },
  ],
])('a drop %s', (_case, movement, slot) => {
  expect(
    dropSlot({ from: 540, columnWidth: 100, columnCount: 3, ...movement }),
  ).toEqual(slot);
});

test('with more columns than fit, the edge of the screen cuts through one', () => {
  const columns = Array(30).fill({ day: '2027-01-07' });

  const shown =
    332 / columnWidthFor([], { columns, viewportWidth: 332, timeZone: 'UTC' });

  expect(shown % 1).toBeGreaterThan(0.1);
});
