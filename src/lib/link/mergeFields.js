/** For each field of `defaults`, the value of `row`, or of `newRow` where that is the default. */
export const mergeEdits = (row, newRow, defaults) =>
  Object.fromEntries(
    Object.entries(defaults).map(([field, defaultValue]) => [
      field,
      row[field] === defaultValue ? newRow[field] : row[field],
    ]),
  );
