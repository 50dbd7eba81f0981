import { DAY_MS, START_TIME } from '../../support/createTestStore';
import { createAlbumRecords, findAlbum } from '../../support/library';
import { setUpPlayback } from '../../support/playback';
import { runTransaction } from '../../support/writes';

// Title, artist, year, genre and minutes, in the order in which they were added.
const ALBUMS = [
  ['Ash', 'Mara Venn', 1990, 'Folk; Rock', 40],
  ['Birch', 'Mara Venn', 1995, 'folk', 45],
  ['Cedar', 'Grey Kiln', 1999, 'Folk', 44],
  ['Damson', 'Grey Kiln', 2000, 'Jazz', 20],
  ['Elm', 'Oslo Kid', null, 'Folk', 60],
];

// Title, rating, play count and the time of both the ratings and the last play.
const HISTORY = [
  ['Ash', 0, 3, START_TIME - DAY_MS],
  ['Birch', 8, 1, new Date(2020, 2, 15).getTime()],
  ['Cedar', 9, 12, new Date(2023, 5, 15).getTime()],
];

const RECORDS = ALBUMS.flatMap(([album, artist, year, genre, minutes], index) =>
  createAlbumRecords({
    album,
    artist,
    year,
    tracks: [1, 2].map(number => ({
      title: `${album} ${number}`,
      genre,
      duration: minutes * 30,
      dateAdded: START_TIME - (ALBUMS.length - index) * DAY_MS,
    })),
  }),
);

/** Returns a playback driver for five albums of two tracks, three of them with a history. */
export async function setUpCollection() {
  const app = await setUpPlayback({ records: RECORDS });
  await app.dispatch(
    runTransaction(({ updateRow }) =>
      HISTORY.forEach(([title, rating, playCount, time]) => {
        const { id, trackIds } = findAlbum(app.store, title);
        updateRow('albums', id, { lastPlayedAt: time });
        trackIds.forEach(trackId =>
          updateRow('tracks', trackId, {
            rating,
            playCount,
            ratedAt: time,
            lastPlayedAt: time,
          }),
        );
      }),
    ),
  );
  return app;
}
