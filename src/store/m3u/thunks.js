import {
  FILE_READ_MESSAGE,
  FILE_SAVE_MESSAGE,
  rethrowWithMessage,
  UserError,
} from '../../lib/errors';
import { observeBlocks, readText } from '../../lib/files/readFile';
import { createFileStem, formatM3u } from '../../lib/m3u/formatM3u';
import { parseM3u } from '../../lib/m3u/parseM3u';
import { matchEntries } from '../../lib/m3u/planPlaylist';
import { POSITION_STEP } from '../../lib/playlists/positions';
import { parsePlaylistName } from '../../lib/playlists/validation';
import { getFileStem } from '../../lib/scan/paths';
import { getRow } from '../../lib/tables/table';
import { cleanText } from '../../lib/tags/names';
import { forEachInBatches, runInSlices } from '../../utils/tasks';
import { assertUnlocked, LOCKED } from '../lock/guards';
import { selectPlaylist, selectPlaylistTracks } from '../playlists/selectors';
import { waitForHydration } from '../storage/thunks';
import { createSlicedWriteThunk } from '../tables/createWriteThunk';

const MAX_PLAYLIST_SIZE_MB = 32;

function assertPlaylistSize(byteCount) {
  if (byteCount > MAX_PLAYLIST_SIZE_MB * 2 ** 20) {
    throw new UserError(
      `A playlist file can be at most ${MAX_PLAYLIST_SIZE_MB} MB.`,
    );
  }
}

function rethrowReadError(cause) {
  throw cause instanceof UserError
    ? cause
    : new UserError(FILE_READ_MESSAGE, { cause });
}

/** Resolves to `{ fileName, name, records }`, or to null when the user cancels. Writes nothing. */
export const pickPlaylistFile =
  () =>
  async (dispatch, getState, { fileSystem }) => {
    const file = await fileSystem.pickFile().catch(rethrowReadError);
    if (file === null) {
      return null;
    }
    assertPlaylistSize(file.byteCount);
    // An .m3u file can be in any code page, and does not name it.
    const text = await readText(
      observeBlocks(file, (_bytes, endOffset) => assertPlaylistSize(endOffset)),
      { fatal: false },
    ).catch(rethrowReadError);
    const { name, entries } = await runInSlices(parseM3u(text));
    await dispatch(waitForHydration());
    return {
      fileName: file.name,
      name: name || cleanText(getFileStem(file.name)) || 'Imported playlist',
      records: await runInSlices(matchEntries(getState().tables, entries)),
    };
  };

/** Takes `{ name, trackIds }`, without repeated ids. Resolves to the new playlist's id. */
export const importPlaylist = createSlicedWriteThunk(
  'importPlaylist',
  function* (transaction, { name, trackIds }, { timestamp }) {
    const playlist = transaction.insertRow('playlists', {
      name: parsePlaylistName(name),
      createdAt: timestamp,
    });
    yield* forEachInBatches(trackIds, (trackId, index) => {
      if (getRow(transaction.tables.tracks, trackId) === null) {
        throw new UserError('Your music has changed. Choose the file again.');
      }
      transaction.insertRow('playlistItems', {
        playlistId: playlist.id,
        trackId,
        position: (index + 1) * POSITION_STEP,
      });
    });
    return playlist.id;
  },
);

/** Saves the playlist's current tracks. Resolves to false when the user cancels. */
export const exportPlaylist =
  playlistId =>
  async (dispatch, getState, { clock, fileSystem }) => {
    await dispatch(waitForHydration());
    const state = getState();
    const playlist = selectPlaylist(state, playlistId);
    const tracks = selectPlaylistTracks(state, playlist, clock.getTime());
    if (tracks === LOCKED) {
      assertUnlocked(state);
    }
    if (tracks.length === 0) {
      throw new UserError('This playlist has no tracks to export.');
    }
    return fileSystem
      .saveFile({
        name: `${createFileStem(playlist.name)}.m3u8`,
        mimeType: 'application/vnd.apple.mpegurl',
        chunks: await runInSlices(
          formatM3u(state.tables, playlist.name, tracks),
        ),
      })
      .catch(rethrowWithMessage(FILE_SAVE_MESSAGE));
  };
