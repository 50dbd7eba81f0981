import {
  applyAlbumEdit,
  applyAlbumSeparation,
  clearAlbumAndTrackEdits,
  clearAlbumEdits,
} from '../../lib/metadata/albumEdits';
import {
  applyArtistEdit,
  clearArtistEdits,
  clearArtistJoin,
} from '../../lib/metadata/artistEdits';
import { applyTrackEdit, clearTrackEdits } from '../../lib/metadata/trackEdits';
import { createWriteThunk } from '../tables/createWriteThunk';

const createEditThunk = applyChanges =>
  createWriteThunk('editMetadata', applyChanges, { isProtected: true });

// Each takes an id with `texts` and `decision`, and resolves to null or to a join to confirm.
export const editAlbum = createEditThunk(applyAlbumEdit);
export const editArtist = createEditThunk(applyArtistEdit);
export const editTrack = createEditThunk(applyTrackEdit);

// Each takes an id.
export const revertAlbum = createEditThunk(clearAlbumEdits);
export const revertAlbumAndTracks = createEditThunk(clearAlbumAndTrackEdits);
export const revertArtist = createEditThunk(clearArtistEdits);
export const revertTrack = createEditThunk(clearTrackEdits);
export const separateAlbum = createEditThunk(applyAlbumSeparation);
export const separateArtist = createEditThunk(clearArtistJoin);
