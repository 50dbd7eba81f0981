// A phone's music files, each with the identity of its recording. Artists share album and
// song titles, and many durations are within 2 s of each other.
const ARTISTS = ['Björna', 'Grey Kiln', 'Mara Venn'];
const ALBUM_TITLES = ['Greatest Hits', 'Low Tide', 'Vespers'];
const SONG_TITLES = [
  ['Intro', 'Pepper', 'Pepper (Reprise)', 'Salt and Wire', 'Compass'],
  ['Part 1', 'Part 2', 'Night', 'Light', 'Somewhere Man'],
  ['Ache', 'Ache (Live)', 'The Letter', 'Wick', 'Halo'],
];

export function createDevice({ getInteger, pickItem }) {
  const recordingsByDurationMs = new Map();
  let files = [];
  let nameCount = 0;

  /** No two rips agree to the millisecond. */
  function createDuration(recording) {
    let durationMs = recording.durationMs + getInteger(0, 2500);
    while (recordingsByDurationMs.has(durationMs)) {
      durationMs += 1;
    }
    recordingsByDurationMs.set(durationMs, recording);
    return durationMs / 1000;
  }

  const releases = ARTISTS.flatMap(artist =>
    ALBUM_TITLES.map((album, albumIndex) =>
      SONG_TITLES[albumIndex]
        .slice(0, getInteger(1, 5))
        .map((title, index) => ({
          name: `${artist}: ${title}`,
          tags: { artist, album, title, trackNumber: index + 1 },
          // Namesakes by other artists differ in length; neighbours often do not.
          durationMs:
            150_000 +
            ((ARTISTS.indexOf(artist) + index) % 3) * 60_000 +
            getInteger(0, 45_000),
        })),
    ),
  );

  const createName = () => String(++nameCount);
  const getDirectory = ({ path }) => path.slice(0, path.lastIndexOf('/'));
  const moveFile = (file, volume) => ({
    ...file,
    path: file.path.replace(/^[^/]+/, volume),
  });
  const assignNewId = file => ({ ...file, sourceId: createName() });

  function createRip(recordings) {
    const directory = `${createName()}/${recordings[0].tags.album}`;
    const isTagged = getInteger(0, 3) > 0;
    const suffix = pickItem(['', '', ' (Deluxe)']);
    return recordings.map(recording => {
      const { tags } = recording;
      return assignNewId({
        ...(isTagged && { ...tags, album: tags.album + suffix }),
        recording,
        path: `${directory}/Track 0${tags.trackNumber}.mp3`,
        duration: createDuration(recording),
      });
    });
  }

  /** Replaces the files of one directory, or of part of it, with `change(files)`. */
  function changeFiles(change, isWholeDirectory = getInteger(0, 2) > 0) {
    const target = pickItem(files);
    const targets = files.filter(
      file =>
        file === target ||
        (getDirectory(file) === getDirectory(target) &&
          (isWholeDirectory || getInteger(0, 1) === 0)),
    );
    if (targets.length > 0) {
      files = [
        ...files.filter(file => !targets.includes(file)),
        ...change(targets),
      ];
    }
  }

  const retagFiles = getTags =>
    changeFiles(targets =>
      targets.map((file, index) => ({
        ...file,
        ...getTags(file, index, targets),
      })),
    );

  const changes = {
    add: () => files.push(...createRip(pickItem(releases))),
    remove: () => changeFiles(() => []),
    copy(volume = createName()) {
      changeFiles(targets => [
        ...targets,
        ...targets.map(file => assignNewId(moveFile(file, volume))),
      ]);
    },
    move(volume = createName()) {
      const setId = pickItem([assignNewId, file => file]);
      changeFiles(targets =>
        targets.map(file => setId(moveFile(file, volume))),
      );
    },
    ripAgain: () =>
      changeFiles(
        ([{ recording }]) =>
          createRip(releases.find(release => release.includes(recording))),
        true,
      ),
    overwrite: () =>
      changeFiles(targets =>
        createRip(pickItem(releases))
          .slice(0, targets.length)
          .map((file, index) => ({
            ...file,
            sourceId: targets[index].sourceId,
            path: targets[index].path,
          })),
      ),
    correctTags: () => retagFiles(file => file.recording.tags),
    mistagAlbum(album = pickItem(ALBUM_TITLES)) {
      retagFiles(() => ({ album }));
    },
    misspellTitles: () =>
      retagFiles(({ title }) => ({
        title: title?.replace('and', '&').replace('ss', 's'),
      })),
    reassignIds() {
      files = files.map((file, index) => ({
        ...file,
        sourceId: files[(index + 1) % files.length].sourceId,
      }));
    },
  };

  return {
    changes,
    getFiles: () => files.slice(),
    /** A missing track is known by the duration of its last file. */
    getRecording: track =>
      track.missing
        ? recordingsByDurationMs.get(track.durationMs)
        : files.find(file => file.sourceId === track.sourceId).recording,
  };
}
