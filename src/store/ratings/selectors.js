import { isChangeCurrent } from '../../lib/library/reversibleChanges';
import { getScoringConfig } from '../../lib/tables/schema';
import { getRow } from '../../lib/tables/table';

export const selectScoringConfig = state => getScoringConfig(state.tables);

/** Whether the rating or override that `change` set is still the stored one. */
export const selectIsChangeCurrent = (state, change) =>
  isChangeCurrent(state.tables, change);

/** When the track's rating was given or last confirmed; null if it is undated. */
export const selectRatedTime = (state, trackId) =>
  getRow(state.tables.tracks, trackId)?.ratedAt ?? null;

export const selectLastRatedTrackId = state =>
  state.ratings.lastChange?.id ?? null;
