import { memoizeByValue } from '../../utils/collections';
import { getTrackAlbum } from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import {
  createAlbumMatchKey,
  createMatchKey,
  joinKeys,
  UNKNOWN_ALBUM_KEY,
} from '../tags/names';

/** A view of the source-side values in `tables`, before overrides and joins. */
export function createStoredLibrary(tables) {
  const getAlbum = albumId => getRow(tables.albums, albumId);
  const getArtistKey = memoizeByValue(artistId =>
    createMatchKey(getRow(tables.artists, artistId).name),
  );
  const getAlbumTags = memoizeByValue(albumId => {
    const album = getAlbum(albumId);
    const { sourceId, artistId, title, year } = album;
    const artistKey = getArtistKey(artistId);
    const titleKey = album.namedAfterDirectory
      ? UNKNOWN_ALBUM_KEY
      : createAlbumMatchKey(title);
    return {
      key: joinKeys(artistKey, titleKey),
      sourceId,
      artistId,
      artistKey,
      titleKey,
      year,
    };
  });
  const getTrackArtistId = track =>
    track.artistId ?? getAlbumTags(track.albumId).artistId;
  let notedTrackIds;

  return {
    tracks: getRows(tables.tracks, track => !track.manualTrack),
    getArtistKey,
    getAlbumTags,
    getTrackArtistId,
    getListedAlbum: track => getTrackAlbum(tables, track),
    hasRatingOrNote(track) {
      notedTrackIds ??= new Set(
        getRows(tables.notes).map(note => note.trackId),
      );
      return track.rating !== null || notedTrackIds.has(track.id);
    },
    /** The joined match keys of a track's artist and album title. */
    getReleaseKey: track =>
      joinKeys(
        getArtistKey(getTrackArtistId(track)),
        getAlbumTags(track.albumId).titleKey,
      ),
  };
}
