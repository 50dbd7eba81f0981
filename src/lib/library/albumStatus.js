import { getAlbumScore } from './overrides';

/** An album whose tracks all moved elsewhere keeps its row and is not listed. */
export const hasTracks = album => album.trackIds.length > 0;

/** Hidden by the user, on its own or with its directory. */
export const isAlbumHidden = album => album.hidden || album.inExcludedDirectory;

/** Whether Library and Search show the album. */
export const isAlbumVisible = album =>
  hasTracks(album) && !isAlbumHidden(album);

export const isAlbumRanked = album =>
  hasTracks(album) && getAlbumScore(album) !== null;

export const isAlbumUnrated = album =>
  album.ratedTrackCount < album.includedTrackCount;

export const isAlbumFullyRated = album =>
  album.ratedTrackCount > 0 && !isAlbumUnrated(album);

export const isAlbumMissing = album =>
  album.missingTrackCount === album.trackIds.length;

/** Whether an imported override hides the computed score of a fully rated album. */
export const isComputedScoreOffered = album =>
  album.manualScoreImported &&
  album.manualScore !== null &&
  album.computedScore !== null &&
  isAlbumFullyRated(album);
