// Each reason is `(context, isEligible) => { albumId, reason, detail } | null`, the best
// eligible album with its user-facing texts. `pickAlbums` documents `context`.
import dayjs from 'dayjs';
import { memoizeByIdentity } from '../../utils/collections';
import {
  formatCount,
  formatDuration,
  formatScore,
  joinDetails,
} from '../../utils/format';
import { LISTEN_LATER } from '../albumLists/items';
import {
  getAlbumArtistName,
  getAlbumScore,
  getAlbumTracks,
  getAlbumYear,
} from '../library/overrides';

const MIN_FAVORITE_SCORE = 8;
const MIN_UNHEARD_MONTH_COUNT = 6;

/** "3 years", "5 months" or "2 days"; null under a day. */
function formatAge(time, currentTime) {
  // A `diff` in months makes several time zone conversions, which are slow on Hermes.
  const monthCount = dayjs(currentTime).diff(time, 'month');
  if (monthCount >= 12) {
    return formatCount(Math.floor(monthCount / 12), 'year');
  }
  if (monthCount > 0) {
    return formatCount(monthCount, 'month');
  }
  const dayCount = dayjs(currentTime).diff(time, 'day');
  return dayCount > 0 ? formatCount(dayCount, 'day') : null;
}

const formatLength = ({ durationsSec }, { id }) =>
  durationsSec[id] > 0 && formatDuration(durationsSec[id]);

const describeAlbum = (context, album) =>
  joinDetails(
    getAlbumArtistName(context.tables, album),
    formatLength(context, album),
  );

/** `listAlbums(context)` returns the candidates, best first. `isFirst` marks the best of all. */
function defineReason(listAlbums, describePick) {
  const getAlbums = memoizeByIdentity(listAlbums);
  return (context, isEligible) => {
    const albums = getAlbums(context);
    const album = albums.find(isEligible);
    return album === undefined
      ? null
      : {
          albumId: album.id,
          ...describePick(context, album, album === albums[0]),
        };
  };
}

export const findNextInList = defineReason(
  context => context.queuedList?.laterAlbums ?? [],
  (context, album, isFirst) => ({
    albumListId: context.queuedList.id,
    reason: `${isFirst ? 'Next' : 'Later'} in ${context.queuedList.name}`,
    detail: describeAlbum(context, album),
  }),
);

export const findNextByArtist = defineReason(
  context => context.laterArtistAlbums,
  (context, album, isFirst) => ({
    reason: `${isFirst ? 'Next' : 'Also'} by ${getAlbumArtistName(context.tables, album)}`,
    detail: joinDetails(
      getAlbumYear(album),
      formatLength(context, album),
      !context.isLocked && getAlbumScore(album) === null && 'not rated',
    ),
  }),
);

export const findInListenLater = defineReason(
  context => context.listenLaterAlbums,
  (context, album, isFirst) => ({
    albumListId: LISTEN_LATER.id,
    reason: `${isFirst ? 'First in' : 'In'} ${LISTEN_LATER.name}`,
    detail: describeAlbum(context, album),
  }),
);

function describeScore({ tables }, album) {
  const isOverridden = album.manualScore !== null;
  const text = `You gave it ${formatScore(getAlbumScore(album), isOverridden)}`;
  const ratedAt = getAlbumTracks(tables, album).reduce(
    (time, track) => Math.max(time, track.ratedAt ?? 0),
    0,
  );
  return isOverridden || ratedAt === 0
    ? text
    : `${text} in ${dayjs(ratedAt).year()}`;
}

export const findStaleFavorite = defineReason(
  ({ albumsByLongestUnheard, currentTime, isLocked }) => {
    const cutoffTime = dayjs(currentTime)
      .subtract(MIN_UNHEARD_MONTH_COUNT, 'month')
      .valueOf();
    return isLocked
      ? []
      : albumsByLongestUnheard.filter(
          album =>
            (album.lastPlayedAt ?? Infinity) <= cutoffTime &&
            getAlbumScore(album) >= MIN_FAVORITE_SCORE,
        );
  },
  (context, album) => ({
    reason: describeScore(context, album),
    detail: `Not heard for ${formatAge(album.lastPlayedAt, context.currentTime)}`,
  }),
);

export const findUnfinished = defineReason(
  context => context.unfinishedAlbums,
  (context, album) => {
    const { trackId, positionSec } = context.getBookmark(album.id);
    const tracks = getAlbumTracks(context.tables, album);
    const trackIndex = album.trackIds.indexOf(trackId);
    const remainingSec = tracks
      .slice(trackIndex)
      .filter(track => !track.missing)
      .reduce((sum, track) => sum + track.durationSec, -positionSec);
    return {
      reason: `Left at track ${trackIndex + 1}`,
      detail: joinDetails(
        getAlbumArtistName(context.tables, album),
        remainingSec > 0 && `${formatDuration(remainingSec)} to go`,
      ),
    };
  },
);

function describeAddition({ addedAt }, currentTime) {
  if (addedAt === null) {
    return 'Never played';
  }
  const age = formatAge(dayjs(addedAt).startOf('day'), currentTime);
  return `Added ${age === null ? 'today' : `${age} ago`}, unplayed`;
}

export const findUnplayed = defineReason(
  context =>
    context.albumsByRecentlyAdded.filter(album => album.lastPlayedAt === null),
  (context, album) => ({
    reason: describeAddition(album, context.currentTime),
    detail: describeAlbum(context, album),
  }),
);
