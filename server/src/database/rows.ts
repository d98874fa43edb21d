/** Returns the row of a statement that always yields exactly one, such as `insert … returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
