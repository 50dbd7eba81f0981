import { createFakeMediaLibrary } from '../../dev/fakeMediaLibrary';
import { installFileModule } from './support/fakeFileModule';
import {
  createAndroidRow,
  createIosRow,
  installMediaModule,
  setPlatform,
} from './support/fakeMediaModule';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
installFileModule();
const {
  createMediaLibrary,
} = require('../../src/platform/mediaLibrary/createMediaLibrary');

const createSongs = count =>
  Array.from({ length: count }, (_, index) => ({
    sourceId: String(index + 1),
    title: `Song ${index + 1}`,
    artist: 'Zoë Marl',
    album: '夜道',
    duration: 180.5,
  }));

function createFakeSubject({ songs, permission }) {
  const createRecord = song => ({
    ...song,
    artworkUri: '/artwork/1.png',
    fileUri: `/audio/${song.sourceId}.wav`,
  });
  const mediaLibrary = createFakeMediaLibrary({
    records: songs.map(createRecord),
    permission,
  });
  return {
    mediaLibrary,
    setSongs: nextSongs => mediaLibrary.setRecords(nextSongs.map(createRecord)),
    emitChange: mediaLibrary.emitChange,
  };
}

function createDeviceSubject(os, createRow, { songs, permission }) {
  setPlatform(os, os === 'ios' ? '18.0' : 34);
  const { setRows, emitChange } = installMediaModule({
    rows: songs.map(createRow),
    permission,
  });
  return {
    mediaLibrary: createMediaLibrary(),
    setSongs: nextSongs => setRows(nextSongs.map(createRow)),
    emitChange,
  };
}

describe.each([
  ['fake', createFakeSubject],
  ['Android', state => createDeviceSubject('android', createAndroidRow, state)],
  ['iOS', state => createDeviceSubject('ios', createIosRow, state)],
])('%s media library', (_, createPlatformSubject) => {
  const createSubject = ({
    songs = createSongs(3),
    permission = 'granted',
  } = {}) => createPlatformSubject({ songs, permission });

  it('reports the status without prompting, and grants on request', async () => {
    const { mediaLibrary } = createSubject({ permission: 'undetermined' });

    expect(await mediaLibrary.getPermissionStatus()).toBe('undetermined');
    await expect(mediaLibrary.scan()).rejects.toThrow('requires permission');
    expect(await mediaLibrary.requestPermission()).toBe('granted');
    expect(await mediaLibrary.getPermissionStatus()).toBe('granted');
  });

  it('rejects a scan after a denial', async () => {
    const { mediaLibrary } = createSubject({ permission: 'denied' });

    expect(await mediaLibrary.requestPermission()).toBe('denied');
    await expect(mediaLibrary.scan()).rejects.toThrow('requires permission');
    await expect(mediaLibrary.openSettings()).resolves.toBeUndefined();
  });

  it.each([0, 1, 500, 1001])('scans %i songs with progress', async count => {
    const songs = createSongs(count);
    const onProgress = jest.fn();

    const records = await createSubject({ songs }).mediaLibrary.scan({
      onProgress,
    });

    expect(records).toMatchObject(songs);
    expect(onProgress).toHaveBeenLastCalledWith({
      completedCount: count,
      totalCount: count,
      skippedCount: 0,
    });
  });

  it('returns every record to each of two overlapping scans', async () => {
    const { mediaLibrary } = createSubject({ songs: createSongs(2001) });
    let secondScan;

    const records = await mediaLibrary.scan({
      onProgress({ completedCount }) {
        if (completedCount > 0) {
          secondScan ??= mediaLibrary.scan();
        }
      },
    });

    expect(records).toHaveLength(2001);
    expect(await secondScan).toHaveLength(2001);
  });

  it('omits removed songs from the next scan', async () => {
    const { mediaLibrary, setSongs } = createSubject();
    const records = await mediaLibrary.scan();

    setSongs(createSongs(3).slice(1));

    expect(await mediaLibrary.scan()).toEqual(records.slice(1));
  });

  it('resolves a file URI before the first scan', async () => {
    const { mediaLibrary } = createSubject();

    const fileUri = await mediaLibrary.getFileUri('2');

    expect(fileUri).toBe((await mediaLibrary.scan())[1].fileUri);
    await expect(mediaLibrary.getFileUri('9')).rejects.toThrow("sourceId '9'");
  });

  it('resolves artwork references, and null without one', async () => {
    const { mediaLibrary } = createSubject();
    const [{ artworkUri }] = await mediaLibrary.scan();

    expect(await mediaLibrary.getArtworkUri(artworkUri, 300)).toMatch(
      /\.(jpg|png)$/,
    );
    for (const absentUri of [undefined, null, '']) {
      expect(await mediaLibrary.getArtworkUri(absentUri, 300)).toBeNull();
    }
  });

  it('calls a change listener until it is removed', () => {
    const { mediaLibrary, emitChange } = createSubject();
    const listener = jest.fn();
    const removeListener = mediaLibrary.addChangeListener(listener);

    emitChange();
    removeListener();
    emitChange();

    expect(listener.mock.calls).toEqual([[]]);
  });
});
