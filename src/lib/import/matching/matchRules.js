import {
  getAlbumYear,
  getTrackAlbum,
  getTrackNumber,
} from '../../library/overrides';
import { areReusedNames } from '../../manualAlbums/reusedNames';
import { splitDiscLabel } from '../../tags/discLabels';
import {
  createMatchKey,
  isGenericTitleKey,
  UNKNOWN_ALBUM_KEY,
} from '../../tags/names';

// Encoders and players measure one recording differently by up to this much.
const DURATION_TOLERANCE_SEC = 3;

// Each of these returns whether an entry and a row agree, or null when either
// lacks the value.
const matchYears = (entry, album) =>
  entry.year === null || getAlbumYear(album) === null
    ? null
    : entry.year === album.year || entry.year === album.overrideYear;

const matchDurations = (entry, track) =>
  entry.durationSec === 0 || track.durationSec === 0
    ? null
    : Math.abs(entry.durationSec - track.durationSec) <= DURATION_TOLERANCE_SEC;

export const matchNumbers = (entry, track) =>
  entry.number === 0 || getTrackNumber(track) === 0
    ? null
    : entry.number === track.number || entry.number === track.overrideNumber;

export function matchDiscs(entry, track) {
  const disc = Math.max(entry.disc, splitDiscLabel(entry.album).disc);
  return disc === 0 ? null : disc === track.disc || disc === track.overrideDisc;
}

const isEpTitle = title => /\be\.?p\b/i.test(title);

const hasUnknownAlbum = entry =>
  createMatchKey(entry.album) === UNKNOWN_ALBUM_KEY;

/**
 * Returns these functions of an entry, for each entity:
 *
 * - `findRows`: the rows with its names.
 * - `findLooseRows`: the same, but for edition and punctuation.
 * - `findFileRows`: the rows with the file that a Verso export names.
 * - `isRenamed`: whether such a row has other names, but is recognisably the same.
 * - `isConsistent`: whether no other value of a row with its names differs.
 * - `findAmbiguityReason`: why the only row with its names may be another one, or null.
 */
export const createMatchRules = (tables, index) => ({
  album: {
    findRows: index.exact.findAlbums,
    findLooseRows: index.loose.findAlbums,
    findFileRows: entry =>
      index.findFileTracks(entry).map(track => getTrackAlbum(tables, track)),
    isRenamed: (entry, album) =>
      index.hasAlbumTitle(album, entry) || index.hasArtist(album, entry),
    isConsistent: (entry, album) => matchYears(entry, album) !== false,
    // A reissue has another year too, but an artist can have several self-titled albums
    // or "Greatest Hits", or name an album after an EP.
    findAmbiguityReason: (entry, album) =>
      matchYears(entry, album) === false &&
      (index.hasArtist(album, { artists: [entry.album] }) ||
        areReusedNames(entry.artists[0], index.getAlbumKey(entry.album)) ||
        (!index.hasAlbumTitle(album, entry) &&
          isEpTitle(entry.album) !== isEpTitle(album.title)))
        ? 'year'
        : null,
    // An import adds one album for each year of a name, and one for its rows without a year.
    tieBreakers: [
      (entry, album) => album.manualAlbum && album.year === entry.year,
    ],
  },
  track: {
    findRows: index.exact.findTracks,
    findLooseRows: index.loose.findTracks,
    findFileRows: entry =>
      index
        .findFileTracks(entry)
        .filter(track => matchDurations(entry, track) !== false),
    isRenamed: (entry, track) =>
      track.durationSec > 0 &&
      track.durationSec === entry.durationSec &&
      (index.hasTrackTitle(track, entry) ||
        index.hasAlbumTitle(getTrackAlbum(tables, track), entry)),
    isConsistent: (entry, track) =>
      matchDurations(entry, track) !== false &&
      (entry.title === '' || matchNumbers(entry, track) !== false) &&
      matchDiscs(entry, track) !== false,
    findAmbiguityReason(entry, track) {
      const hasSameDuration = matchDurations(entry, track);
      if (hasSameDuration === false) {
        return 'duration';
      }
      const isGeneric = isGenericTitleKey(createMatchKey(entry.title));
      if (isGeneric && hasUnknownAlbum(entry)) {
        return 'untagged';
      }
      // A number fits a track of any album, so nothing confirms a namesake of another year.
      if (
        entry.title === '' &&
        matchYears(entry, getTrackAlbum(tables, track)) === false
      ) {
        return 'year';
      }
      const hasOtherPosition =
        (entry.title !== '' && matchNumbers(entry, track) === false) ||
        matchDiscs(entry, track) === false;
      return hasOtherPosition && (isGeneric || !hasSameDuration)
        ? 'position'
        : null;
    },
    // A track's year and artist can differ from its album's, so they only break ties.
    tieBreakers: [
      (entry, track) =>
        matchYears(entry, getTrackAlbum(tables, track)) !== false,
      (entry, track) =>
        track.artistId === null || index.hasArtist(track, entry),
    ],
  },
});
