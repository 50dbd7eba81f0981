import { getAlbumScore } from './overrides';

export const hasTracks = album => album.trackIds.length > 0;

/** "Not on this device". Such an album may have no tracks, and also `isAlbumMissing`. */
export const isManualAlbum = album =>
  album.manualAlbum && album.joinedAlbumId === null;

/** An album whose tracks all moved elsewhere keeps its row and is not listed. */
export const isAlbumListed = album => hasTracks(album) || isManualAlbum(album);

/** Hidden by the user, on its own or with its directory. */
export const isAlbumHidden = album => album.hidden || album.inExcludedDirectory;

/** Whether Library and Search show the album. */
export const isAlbumVisible = album =>
  isAlbumListed(album) && !isAlbumHidden(album);

export const isAlbumRanked = album =>
  isAlbumListed(album) && getAlbumScore(album) !== null;

export const isAlbumUnrated = album =>
  album.ratedTrackCount < album.includedTrackCount;

export const isAlbumFullyRated = album =>
  album.ratedTrackCount > 0 && !isAlbumUnrated(album);

export const isAlbumMissing = album =>
  album.missingTrackCount === album.trackIds.length;

/**
 * Whether an imported override hides the computed score of a fully rated album.
 * An imported manual album lists only the tracks that the import file names.
 */
export const isComputedScoreOffered = album =>
  !album.manualAlbum &&
  album.manualScoreImported &&
  album.manualScore !== null &&
  album.computedScore !== null &&
  isAlbumFullyRated(album);
