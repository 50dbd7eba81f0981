import { runInSlices } from '../../utils/tasks';
import { matchEntries } from './matchEntries';
import { planImport } from './planImport';
import { readRatingFile } from './readRatingFile';

/** A task that returns `preview` with the plan that follows from its options. */
export function* planPreview(tables, preview, currentTime) {
  return { ...preview, plan: yield* planImport(tables, preview, currentTime) };
}

function* matchAndPlan(tables, { fileName, source }, currentTime) {
  const matches = yield* matchEntries(tables, source.entries);
  const { scale, dateOrder } = source;
  const options = { scale, dateOrder, chosenIds: {} };
  return yield* planPreview(
    tables,
    { fileName, source, matches, options },
    currentTime,
  );
}

/** Resolves to `{ fileName, source, matches, options, plan }`. Progress follows the reading. */
export async function createPreview(tables, file, currentTime, onProgress) {
  const source = await readRatingFile(file, onProgress);
  return runInSlices(
    matchAndPlan(tables, { fileName: file.name, source }, currentTime),
    () => onProgress(1),
  );
}
