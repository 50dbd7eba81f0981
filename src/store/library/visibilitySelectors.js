import { createSelector } from '@reduxjs/toolkit';
import { isAlbumListed } from '../../lib/library/albumStatus';
import { getExcludedPaths } from '../../lib/library/excludedDirectories';
import { compareAlphabetically } from '../../lib/library/order';
import { getRows } from '../../lib/tables/table';

export const selectExcludedPaths = createSelector(
  [state => state.tables.excludedDirectories],
  excludedDirectories => getExcludedPaths({ excludedDirectories }),
);

/** The albums that the user hid one by one, from A to Z. */
export const selectHiddenAlbums = createSelector(
  [state => state.tables.albums],
  albums =>
    getRows(albums, album => album.hidden && isAlbumListed(album)).sort(
      compareAlphabetically,
    ),
);
