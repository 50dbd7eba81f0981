import { getScoringConfig } from '../../lib/tables/schema';

export const selectScoringConfig = state => getScoringConfig(state.tables);
