import { computeAverageScore } from '../scoring';
import { isAlbumMissing } from './albumStatus';
import { getAlbumScore } from './overrides';

/** An artist's album rows and their summary. */
export function createCatalog(artist, albums) {
  const scores = albums.map(getAlbumScore).filter(score => score !== null);
  return {
    id: artist.id,
    sortKey: artist.sortKey,
    albums,
    artworkUri:
      albums.find(album => album.artworkUri !== null)?.artworkUri ?? null,
    averageScore: computeAverageScore(scores),
    ratedAlbumCount: scores.length,
    lastPlayedAt: albums.reduce(
      (time, album) => Math.max(time, album.lastPlayedAt ?? 0),
      0,
    ),
    missing: albums.every(isAlbumMissing),
  };
}
