// History as the screens format it, for an app of `createReviewApp`.
import { getAlbumScore } from '../../../src/lib/library/overrides';
import { describeTrend } from '../../../src/screens/album/describeTrend';
import { describeChange } from '../../../src/screens/timelines/describeChange';
import { selectScoreHistory } from '../../../src/store/history/selectors';
import { replayRanking } from '../../../src/store/rankings/thunks';
import { selectTimeline } from '../../../src/store/timeline/selectors';
import { findAlbum } from '../../support/library';

export const getEntries = ({ store, services }, entity) =>
  selectTimeline(store.getState(), entity, {
    currentTime: services.clock.getTime(),
  }).entries;

/** One line for each entry, newest first. */
export const readTimeline = (app, entity) =>
  getEntries(app, entity).map(entry => {
    if (entry.newValue === undefined) {
      return entry.kind;
    }
    const { label, prefix, valueText } = describeChange(entry);
    return [label, prefix, valueText].filter(Boolean).join(' ');
  });

export function readTrend({ store, services }, title) {
  const currentTime = services.clock.getTime();
  return describeTrend(
    selectScoreHistory(
      store.getState(),
      findAlbum(store, title).id,
      currentTime,
    ),
    currentTime,
  );
}

export const readPastScores = async ({ store }, time) =>
  (await store.dispatch(replayRanking({ entity: 'album', time }))).map(
    getAlbumScore,
  );
