import { isChangeCurrent } from '../../lib/library/reversibleChanges';
import { getScoringConfig } from '../../lib/tables/schema';

export const selectScoringConfig = state => getScoringConfig(state.tables);

/** Whether the rating or override that `change` set is still the stored one. */
export const selectIsChangeCurrent = (state, change) =>
  isChangeCurrent(state.tables, change);
