// What a backup must satisfy beyond its fields' types and references. Writing checks
// the same rules as reading.
import { forEachInBatches } from '../../utils/tasks';
import { createRowError } from './createRowError';

// Joins are resolved by recursion, so a longer chain could overflow the stack.
const MAX_JOIN_DEPTH = 500;

const defineJoinRule = (tableName, fieldName) => ({
  problem: `is joined to other ${tableName} in a loop, or more than ${MAX_JOIN_DEPTH} times over`,
  isValid(row, getRowById) {
    let id = row[fieldName];
    for (let depth = 0; id !== null && depth < MAX_JOIN_DEPTH; depth++) {
      id = getRowById(id)[fieldName];
    }
    return id === null;
  },
});

const ROW_RULES = {
  artists: defineJoinRule('artists', 'joinedArtistId'),
  albums: defineJoinRule('albums', 'joinedAlbumId'),
  notes: {
    problem: 'must belong to either one track or one album',
    isValid: ({ trackId, albumId }) =>
      (trackId === null) !== (albumId === null),
  },
};

/** A task over the ids below `idCount`. `getRowById` returns null for a deleted row. */
export function* checkTableRules(tableName, idCount, getRowById) {
  const rule = ROW_RULES[tableName];
  if (rule === undefined) {
    return;
  }
  yield* forEachInBatches({ length: idCount }, (_item, id) => {
    const row = getRowById(id);
    if (row !== null && !rule.isValid(row, getRowById)) {
      throw createRowError(tableName, row, id, rule.problem);
    }
  });
}
