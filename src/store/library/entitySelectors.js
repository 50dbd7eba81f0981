// Artists, albums and tracks as screens show them, with overrides and joins
// applied. Each selector returns null for an unknown id.
import { isAlbumMissing } from '../../lib/library/albumStatus';
import {
  getAlbumArtist,
  getAlbumGenreText,
  getAlbumScore,
  getAlbumTitle,
  getAlbumYear,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
  getTrackDisc,
  getTrackNumber,
  getTrackTitle,
  resolveAlbum,
  resolveArtist,
} from '../../lib/library/overrides';
import { getRow } from '../../lib/tables/table';
import { isShallowEqual } from '../../utils/collections';

/** A view keeps its identity while its source and its values are unchanged. */
function createViewSelector(findSource, createView) {
  const viewsBySource = new WeakMap();
  return (state, id) => {
    const source = findSource(state.tables, id);
    if (!source) {
      return null;
    }
    const cachedView = viewsBySource.get(source);
    const view = createView(source, state);
    if (cachedView !== undefined && isShallowEqual(cachedView, view)) {
      return cachedView;
    }
    viewsBySource.set(source, view);
    return view;
  };
}

export const selectArtist = createViewSelector(resolveArtist, artist => ({
  id: artist.id,
  name: getArtistName(artist),
}));

export const selectAlbum = createViewSelector(
  resolveAlbum,
  (album, { tables }) => {
    const artist = getAlbumArtist(tables, album);
    return {
      id: album.id,
      title: getAlbumTitle(album),
      artistId: artist.id,
      artistName: getArtistName(artist),
      year: getAlbumYear(album),
      genre: getAlbumGenreText(album),
      format: album.format,
      hidden: album.hidden,
      inExcludedDirectory: album.inExcludedDirectory,
      artworkUri: album.artworkUri,
      score: getAlbumScore(album),
      computedScore: album.computedScore,
      isOverridden: album.manualScore !== null,
      isImported: album.manualScoreImported,
      trackIds: album.trackIds,
      includedTrackCount: album.includedTrackCount,
      ratedTrackCount: album.ratedTrackCount,
      missingTrackCount: album.missingTrackCount,
      missing: isAlbumMissing(album),
      isManual: album.manualAlbum,
    };
  },
);

export const selectTrack = createViewSelector(
  (tables, trackId) => getRow(tables.tracks, trackId),
  (track, { tables }) => {
    const album = getTrackAlbum(tables, track);
    const artist = getTrackArtist(tables, track);
    return {
      id: track.id,
      title: getTrackTitle(track),
      artistId: artist.id,
      artistName: getArtistName(artist),
      albumId: album.id,
      albumTitle: getAlbumTitle(album),
      albumArtistId: getAlbumArtist(tables, album).id,
      artworkUri: album.artworkUri,
      disc: getTrackDisc(track),
      number: getTrackNumber(track),
      durationSec: track.durationSec,
      kind: track.kind,
      excluded: track.excluded,
      missing: track.missing,
      isManual: track.manualTrack,
      rating: track.rating,
      playCount: track.playCount,
    };
  },
);

/** The album's tracks in play order; empty until the tracks table is loaded. */
export const selectAlbumTracks = createViewSelector(
  (tables, albumId) => resolveAlbum(tables, albumId)?.trackIds,
  (trackIds, state) =>
    trackIds.map(trackId => selectTrack(state, trackId)).filter(Boolean),
);

export function selectHasMultipleDiscs(state, albumId) {
  const trackIds = resolveAlbum(state.tables, albumId)?.trackIds ?? [];
  const getDisc = index => selectTrack(state, trackIds.at(index))?.disc;
  return getDisc(0) !== getDisc(-1);
}

/** False for the tracks of a manual album, whose header shows that status once. */
export const selectIsTrackUnavailable = (state, track) =>
  track?.missing === true && !selectAlbum(state, track.albumId)?.isManual;
