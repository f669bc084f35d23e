import { exactText, id, instant, wholeNumberIn } from '@zonebook/domain/fields';
import { MAX_LENGTH, PAGE_SIZE } from '@zonebook/domain/limits';
import { asc, desc, sql } from 'drizzle-orm';
import { tuple } from 'yup';
import { invalid } from '../http/errors.js';

// A cursor holds the sort value and the id of the last row of a page.

const SORT_VALUES = {
  date: instant(),
  number: wholeNumberIn({ min: 0, max: 2 ** 31 - 1 }),
  string: exactText(MAX_LENGTH.cursor),
};

function readCursor(cursor, column) {
  const sortValue = SORT_VALUES[column.dataType];
  const schema = tuple([sortValue.defined(), id().required()]).required();

  try {
    return schema.validateSync(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: 'Use the nextCursor of the previous page.' });
  }
}

/** The condition, order and limit that read one page, sorted by one column. */
export function pageBy(
  column,
  cursor,
  { descending = false, size = PAGE_SIZE } = {},
) {
  const idColumn = column.table.id;
  const direction = descending ? desc : asc;
  const page = {
    order: [direction(column), direction(idColumn)],
    // The extra row tells whether another page follows.
    limit: size + 1,
  };
  if (!cursor) return page;

  const [value, lastId] = readCursor(cursor, column);
  const beyond = descending ? sql`<` : sql`>`;

  return {
    ...page,
    after: sql`(${column}, ${idColumn}) ${beyond} (${value}, ${lastId})`,
  };
}

/** Turns the rows that `pageBy` read into a list reply. */
export function toPage(
  rows,
  sortValueOf,
  { present = row => row, size = PAGE_SIZE } = {},
) {
  const shown = rows.slice(0, size);
  const items = shown.map(present);
  if (rows.length <= size) return { items, nextCursor: null };

  const last = shown.at(-1);
  const position = JSON.stringify([sortValueOf(last), last.id]);

  return { items, nextCursor: Buffer.from(position).toString('base64url') };
}

/** A list reply for what is never long, such as a company's members. */
export const wholeList = items => ({ items, nextCursor: null });
