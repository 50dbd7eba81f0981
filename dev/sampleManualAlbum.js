import dayjs from 'dayjs';
import { insertLoggedPlay } from '../src/lib/library/plays';
import { applyOverride } from '../src/lib/library/ratings';
import {
  insertManualAlbum,
  insertManualTrack,
} from '../src/lib/manualAlbums/rows';
import { parseTrackList } from '../src/lib/manualAlbums/trackList';
import { getRows } from '../src/lib/tables/table';
import { createWriteThunk } from '../src/store/tables/createWriteThunk';

const ALBUM = { artist: 'Wren Halloway', title: 'Quarry Songs', year: 1974 };

const TRACK_LIST = `A1 Limestone 4:12
A2 The Long Haul Road 5:40
A3 Dust on the Sill 3:27
B1 Winch 6:05
B2 Flooded Workings 8:51`;

/** Adds a record that is owned only on vinyl, with a score and a logged listen. Idempotent. */
export const loadSampleManualAlbum = createWriteThunk(
  'loadSampleManualAlbum',
  (transaction, _argument, { timestamp: currentTime }) => {
    if (
      getRows(transaction.tables.albums).some(
        ({ title }) => title === ALBUM.title,
      )
    ) {
      return;
    }
    const timestamp = dayjs(currentTime).subtract(20, 'month').valueOf();
    const { id: albumId } = insertManualAlbum(transaction, ALBUM);
    parseTrackList(TRACK_LIST).forEach(track =>
      insertManualTrack(transaction, albumId, track),
    );
    insertLoggedPlay(transaction, { albumId, timestamp });
    applyOverride(transaction, { albumId, manualScore: 7.8, timestamp });
  },
);
