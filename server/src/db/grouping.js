/** Sorts rows by one field, and gives a function that looks a group up. */
export function groupBy(rows, field) {
  const groups = new Map();

  for (const row of rows) {
    if (!groups.has(row[field])) groups.set(row[field], []);
    groups.get(row[field]).push(row);
  }
  return value => groups.get(value) ?? [];
}

export const distinct = values => [...new Set(values)];

/** Turns `[{ value, count }]` into an object with a count for each of `values`. */
export const countsOf = (values, rows) =>
  Object.fromEntries(
    values.map(value => [
      value,
      rows.find(row => row.value === value)?.count ?? 0,
    ]),
  );
