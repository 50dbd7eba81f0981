import { scaleProgress } from '../../utils/tasks';
import { matchEntries } from './matchEntries';
import { parseRatingFile } from './parseRatingFile';
import { planImport } from './planImport';

/** A task that returns `preview` with the plan that follows from its options. */
export function* planPreview(tables, preview, currentTime) {
  return { ...preview, plan: yield* planImport(tables, preview, currentTime) };
}

/** A task that returns `{ fileName, source, matches, options, plan }` for a file. */
export function* createPreview(tables, { fileName, text }, currentTime) {
  const source = yield* scaleProgress(parseRatingFile(text), 0, 0.75);
  const matches = yield* scaleProgress(
    matchEntries(tables, source.entries),
    0.75,
    0.9,
  );
  const { scale, dateOrder } = source;
  const options = { scale, dateOrder, chosenIds: {} };
  return yield* scaleProgress(
    planPreview(tables, { fileName, source, matches, options }, currentTime),
    0.9,
    1,
  );
}
