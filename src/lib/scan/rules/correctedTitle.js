// Rule 4: artist, album, position and duration agree, and the title is similar.
import { hasSameDuration } from '../../tags/durations';
import { joinKeys } from '../../tags/names';
import { pairSongs } from '../pairSongs';
import { getLastSeenKey, hasArtist, hasSimilarTitle } from '../songs';

export const matchCorrectedTitles = matching =>
  pairSongs(matching, {
    getKey: song => joinKeys(getLastSeenKey(song), song.position),
    canPair: (stored, scanned) =>
      hasArtist(scanned) &&
      hasSameDuration(stored, scanned) &&
      hasSimilarTitle(stored, scanned),
  });
