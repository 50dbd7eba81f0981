// Suggests links between manual albums and playable albums with similar names.
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import {
  isAlbumHidden,
  isAlbumMissing,
  isManualAlbum,
} from '../library/albumStatus';
import { getAlbumArtist, getAlbumTracks } from '../library/overrides';
import { getSuggestionId } from '../link/compareAlbums';
import { getRows } from '../tables/table';
import { areSimilarTitles, getBaseTitle, splitWords } from '../tags/titles';
import { pairManualTracks } from './pairTracks';

const OTHER_RECORDING_PATTERN =
  /\b(?:live|demos?|remix(?:es|ed)?|acoustic|instrumentals?)\b/;

const hasSimilarTitle = (left, right) =>
  OTHER_RECORDING_PATTERN.test(left.sortKey) ===
    OTHER_RECORDING_PATTERN.test(right.sortKey) &&
  (getBaseTitle(left.sortKey) === getBaseTitle(right.sortKey) ||
    areSimilarTitles(left.sortKey, right.sortKey));

/** "Mara Venn" is similar to "Mara Ven" and to "Mara Venn & The Birches". */
function areSimilarArtists(left, right) {
  const [shortWords, longWords] = [left, right]
    .map(artist => splitWords(artist.sortKey))
    .sort((leftWords, rightWords) => leftWords.length - rightWords.length);
  return (
    shortWords.every(word => longWords.includes(word)) ||
    areSimilarTitles(left.sortKey, right.sortKey)
  );
}

function createSuggestion(tables, album, newAlbum) {
  const albumIds = { albumId: album.id, newAlbumId: newAlbum.id };
  return {
    id: getSuggestionId(albumIds),
    isAlbum: true,
    ...albumIds,
    pairs: pairManualTracks(
      getAlbumTracks(tables, album),
      getAlbumTracks(tables, newAlbum).filter(track => !track.missing),
    ).map(({ track, file }) => ({ trackId: track.id, newTrackId: file.id })),
  };
}

/** A task that returns suggestions in the form of `compareAlbums`. Their `pairs` can be empty. */
export function* suggestManualAlbums(tables) {
  const albums = getRows(tables.albums, album => !isAlbumHidden(album));
  const manualAlbums = albums.filter(isManualAlbum);
  if (manualAlbums.length === 0) {
    return [];
  }
  const getArtist = album => getAlbumArtist(tables, album);
  const getTitle = album => getBaseTitle(album.sortKey);
  const playableAlbums = albums.filter(album => !isAlbumMissing(album));
  const albumsByArtist = yield* groupInBatches(playableAlbums, getArtist);
  const albumsByTitle = yield* groupInBatches(playableAlbums, getTitle);

  const suggestions = [];
  yield* forEachInBatches(manualAlbums, album =>
    new Set([
      ...(albumsByArtist.get(getArtist(album)) ?? []),
      ...(albumsByTitle.get(getTitle(album)) ?? []),
    ]).forEach(newAlbum => {
      if (
        hasSimilarTitle(album, newAlbum) &&
        areSimilarArtists(getArtist(album), getArtist(newAlbum))
      ) {
        suggestions.push(createSuggestion(tables, album, newAlbum));
      }
    }),
  );
  return suggestions;
}
