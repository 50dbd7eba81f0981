// Where an edit moves a track, and the disc that it gets there.
import { hasSingleValue } from '../../utils/collections';
import { isAlbumHidden } from '../library/albumStatus';
import {
  getAlbumArtist,
  getAlbumArtistName,
  getAlbumGenreText,
  getAlbumTitle,
  getAlbumTracks,
  getAlbumYear,
  getArtistName,
  getPerformer,
  getTrackAlbum,
  getTrackDisc,
  isCompilationArtist,
  resolveArtist,
} from '../library/overrides';
import { removeFeaturedArtists } from '../tags/names';
import { findAlbumsByTitle, isSameName } from './lookup';
import { getOriginalAlbum } from './membership';

export const getOriginalArtist = (tables, track) => {
  const artist =
    resolveArtist(tables, track.artistId) ??
    getAlbumArtist(tables, getOriginalAlbum(tables, track));
  return track.artistId === null && isCompilationArtist(artist)
    ? getPerformer(tables, track.albumId)
    : artist;
};

/**
 * Returns `{ albums, isByOtherArtist }`: the existing albums that a track's changed
 * artist and album fields may name. The track's current or original album is returned
 * alone. Other artists' albums of that title count only if its own artist has none.
 */
export function findTargetAlbums(tables, track, values, changes) {
  const album = getTrackAlbum(tables, track);
  const originalAlbum = getOriginalAlbum(tables, track);
  const { artist, album: title } = { ...values, ...changes };
  if ((changes.album ?? changes.artist) === undefined) {
    return { albums: [album] };
  }
  const hasOriginalTitle = isSameName(title, getAlbumTitle(originalAlbum));
  if (
    hasOriginalTitle &&
    isSameName(artist, getArtistName(getOriginalArtist(tables, track)))
  ) {
    return { albums: [originalAlbum] };
  }

  const ownAlbums = [album, originalAlbum];
  const namesakes = findAlbumsByTitle(tables, title).filter(
    row => !isAlbumHidden(row) || ownAlbums.includes(row),
  );
  const findByArtists = (...artistNames) => {
    const albums = namesakes.filter(row =>
      artistNames.some(name =>
        isSameName(getAlbumArtistName(tables, row), name),
      ),
    );
    const ownAlbum = ownAlbums.find(row => albums.includes(row));
    return ownAlbum === undefined ? albums : [ownAlbum];
  };
  const albums = [
    findByArtists(artist, removeFeaturedArtists(artist)),
    changes.album === undefined ? [album] : [],
    hasOriginalTitle ? [originalAlbum] : [],
    findByArtists(getAlbumArtistName(tables, album)),
  ].find(candidates => candidates.length > 0);
  return albums ? { albums } : { albums: namesakes, isByOtherArtist: true };
}

/** The disc of a track that moves to `album`: the only one there, or else its own. */
export function getDiscAfterMove(tables, track, album) {
  const tracks = getAlbumTracks(tables, album);
  if (tracks.length === 0) {
    return 1;
  }
  return getTrackDisc(hasSingleValue(tracks, getTrackDisc) ? tracks[0] : track);
}

export function insertAlbum(transaction, previousAlbum, trackArtist, title) {
  const albumArtist = getAlbumArtist(transaction.tables, previousAlbum);
  const isAlbumArtistLead = isSameName(
    removeFeaturedArtists(getArtistName(trackArtist)),
    getArtistName(albumArtist),
  );
  return transaction.insertRow('albums', {
    artistId: (isAlbumArtistLead ? albumArtist : trackArtist).id,
    title,
    year: getAlbumYear(previousAlbum),
    genre: getAlbumGenreText(previousAlbum) || null,
    addedAt: previousAlbum.addedAt,
    artworkUri: previousAlbum.artworkUri,
  });
}
