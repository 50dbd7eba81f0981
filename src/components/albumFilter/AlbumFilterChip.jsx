import { useSelector } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import {
  describeFilter,
  NO_ALBUM_FILTER,
} from '../../lib/albumFilter/criteria';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { Chip, ClearableChip } from '../ui/Chip';
import { AlbumFilterSheet } from './AlbumFilterSheet';

/**
 * Summarises `filter` and opens its sheet. `selectCount(state, filter)` counts the
 * matches, each called `noun`. Fields that `NO_ALBUM_FILTER` lacks are passed through.
 * The summary omits `omittedField`, for which the screen has a chip of its own.
 */
export function AlbumFilterChip({
  filter,
  omittedField,
  noun = 'album',
  selectCount,
  onChange,
}) {
  const { openSheet } = useOverlay();
  const summary = describeFilter(
    omittedField ? { ...filter, [omittedField]: null } : filter,
    useSelector(selectIsLocked),
  );

  // The sheet covers the list, which therefore renders once, however the sheet closes.
  async function editFilter() {
    const drafts = [];
    await openSheet(AlbumFilterSheet, {
      initialFilter: filter,
      noun,
      selectCount,
      onChange: draft => drafts.push(draft),
    });
    if (drafts.length > 0) {
      onChange(drafts.at(-1));
    }
  }

  return summary === '' ? (
    <Chip label="Filter" icon="filter" onPress={editFilter} />
  ) : (
    <ClearableChip
      label={summary}
      aria-label={`Filter: ${summary}`}
      clearLabel="Clear filter"
      onPress={editFilter}
      onClear={() => onChange({ ...filter, ...NO_ALBUM_FILTER })}
    />
  );
}
