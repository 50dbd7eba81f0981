import { scaleProgress } from '../../utils/tasks';

function* stringifyArray(items, chunkItemCount, chunks) {
  chunks.push('[');
  for (let index = 0; index < items.length; index += chunkItemCount) {
    yield index / items.length;
    const json = JSON.stringify(items.slice(index, index + chunkItemCount));
    chunks.push((index > 0 ? ',\n' : '') + json.slice(1, -1));
  }
  chunks.push(']');
}

/**
 * A task that returns the JSON text of `{ ...header, tables }` as an array of
 * strings, each with at most `chunkItemCount` items of a table. `header` must not be empty.
 */
export function* stringifyInChunks({ tables, ...header }, chunkItemCount) {
  const chunks = [`${JSON.stringify(header).slice(0, -1)},"tables":{`];
  const tableNames = Object.keys(tables);
  for (const [index, tableName] of tableNames.entries()) {
    const table = tables[tableName];
    chunks.push(`${index > 0 ? ',' : ''}\n"${tableName}":`);
    if (Array.isArray(table)) {
      yield* scaleProgress(
        stringifyArray(table, chunkItemCount, chunks),
        index / tableNames.length,
        (index + 1) / tableNames.length,
      );
    } else {
      chunks.push(JSON.stringify(table));
    }
  }
  chunks.push('}}\n');
  return chunks;
}

const NON_ASCII_PATTERN = /[^\0-\x7f]/;

/** A task that returns the size of `chunks` as a UTF-8 file. */
export function* countUtf8Bytes(chunks) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const chunk of chunks) {
    yield;
    byteCount += NON_ASCII_PATTERN.test(chunk)
      ? encoder.encode(chunk).length
      : chunk.length;
  }
  return byteCount;
}
