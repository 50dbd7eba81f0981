import { mapValues } from '../../utils/collections';
import { albumListItems, albumLists } from './definitions/albumLists';
import { albums } from './definitions/albums';
import { artists } from './definitions/artists';
import { excludedDirectories } from './definitions/excludedDirectories';
import { links, rejectedLinks } from './definitions/links';
import { loggedPlays } from './definitions/loggedPlays';
import { deletedNotes, notes } from './definitions/notes';
import { playEvents } from './definitions/playEvents';
import { playlistItems, playlists } from './definitions/playlists';
import { scoringConfig } from './definitions/scoringConfig';
import { timelineEvents } from './definitions/timelineEvents';
import { tracks } from './definitions/tracks';

export { ALBUM_SOURCE_FIELDS } from './definitions/albums';
export { SCORE_CAUSES } from './definitions/timelineEvents';
export { TRACK_KINDS, TRACK_SOURCE_FIELDS } from './definitions/tracks';

/**
 * Storage, backup, merges and the wipe all follow these definitions.
 *
 * - `createRow()` returns a row of default values, with integer ids and times in
 *   epoch milliseconds. Hermes evaluates a literal far faster than it copies an object.
 * - `derivedFields` are written only by `deriveFields` and `updateAlbumSummary`.
 * - `checksumFields` are checksummed in each page, to decide between replicas that
 *   differ. MMKV checksums whole files natively; on Hermes that would be too slow.
 * - `references` lists each `field` that holds an id of the table `targetName`:
 *   - `appliesTo(row)` limits the reference to some rows;
 *   - with `onMerge: 'move'`, the row follows a target that is merged into another;
 *   - `uniqueWithin` names a field: a move drops the row if another row with the
 *     same value there already refers to the new target;
 *   - with `isWeak`, the row outlives a deleted target so that Undo can restore
 *     that; a backup leaves it out.
 * - `hasUndeclaredIds` marks rows with ids that `references` cannot list. A salvage
 *   drops them, because a new row can then take the id of a lost one.
 * - `onWipe` is `{ deleteRows: true }` or `{ resetFields }`. Without it, rows are kept.
 */
export const TABLE_DEFINITIONS = {
  artists,
  albums,
  tracks,
  notes,
  playlists,
  playlistItems,
  albumLists,
  albumListItems,
  timelineEvents,
  playEvents,
  loggedPlays,
  scoringConfig,
  excludedDirectories,
  links,
  rejectedLinks,
  deletedNotes,
};

export const TABLE_NAMES = Object.keys(TABLE_DEFINITIONS);

export const ROW_FACTORIES = mapValues(
  TABLE_DEFINITIONS,
  definition => definition.createRow,
);

/** The default values of each table, without `id` and the derived fields. */
export const ROW_DEFAULTS = mapValues(
  TABLE_DEFINITIONS,
  ({ createRow, derivedFields = [] }) =>
    Object.fromEntries(
      Object.entries(createRow()).filter(
        ([field]) => field !== 'id' && !derivedFields.includes(field),
      ),
    ),
);

export const SCORING_CONFIG_ID = 0;

export const getScoringConfig = tables =>
  tables.scoringConfig[0][SCORING_CONFIG_ID];

export const createEmptyTables = () => ({
  ...mapValues(TABLE_DEFINITIONS, () => []),
  scoringConfig: [[scoringConfig.createRow()]],
});
