import { getAlbumYear } from '../../lib/library/overrides';
import { formatCount, formatShortMonth } from '../../utils/format';
import { selectPlayCountGetter } from './filterSelectors';

const NEVER_PLAYED = 'Unplayed';

const describeLastPlay = ({ lastPlayedAt }) =>
  lastPlayedAt ? formatShortMonth(lastPlayedAt) : NEVER_PLAYED;

const VALUE_FORMATTERS = {
  lastPlayed: describeLastPlay,
  longestUnheard: describeLastPlay,
  recentlyAdded: ({ addedAt }) =>
    addedAt === null ? 'No date' : formatShortMonth(addedAt),
  year: album => String(getAlbumYear(album) ?? 'No year'),
  mostPlayed(album, state) {
    const playCount = selectPlayCountGetter(state)(album.id);
    if (playCount > 0) {
      return formatCount(playCount, 'play');
    }
    return album.lastPlayedAt === null ? NEVER_PLAYED : 'Started';
  },
};

/**
 * The text of the value by which `sort` orders `row`, an album row or a catalog.
 * It is null where a tile shows that value anyway.
 */
export const selectSortValueText = (state, row, sort) =>
  (row && VALUE_FORMATTERS[sort]?.(row, state)) ?? null;
