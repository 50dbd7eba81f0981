import { applyRating } from '../../lib/library/ratings';
import { createWriteThunk } from '../tables/createWriteThunk';

export const rateTrack = createWriteThunk(
  'rateTrack',
  (transaction, { trackId, rating }, { at }) =>
    applyRating(transaction, { trackId, rating, at }),
);
