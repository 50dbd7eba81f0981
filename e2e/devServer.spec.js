import fs from 'node:fs/promises';
import path from 'node:path';
import { synthesizeWav } from '../dev/server/media/synthesizeWav';
import { createPlayableRecords, expect, test } from './support';
import { encodeInfoTaggedWav } from './support/taggedWav';

const RECORDS = createPlayableRecords({
  artist: 'Zoé Marl',
  album: '...Étang #1?',
  year: 2003,
  tracks: [
    { title: '100% 夜道', duration: 1 },
    { title: 'Voilà', duration: 2, trackNumber: 'B1', artworkUri: undefined },
  ],
});

async function fetchRecords({ url }) {
  const text = await (await fetch(`${url}/music/records`)).text();
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('--music reads tags and covers, and counts unreadable files', async ({
  musicServer,
}) => {
  await musicServer.writeFiles(RECORDS);
  await fs.writeFile(path.join(musicServer.musicDirectory, 'text.mp3'), 'text');

  const records = await fetchRecords(musicServer);

  expect(records).toMatchObject([
    {
      title: '100% 夜道',
      artist: 'Zoé Marl',
      album: '...Étang #1?',
      year: 2003,
      trackNumber: 1,
      duration: 1,
    },
    { title: 'Voilà', trackNumber: 'B1', duration: 2 },
    null,
  ]);
  const cover = await fetch(musicServer.url + records[0].artworkUri);
  expect(cover.headers.get('content-type')).toBe('image/png');
  expect(records[1].artworkUri).toBeUndefined();
});

test('--music reads WAV INFO tags in UTF-8 and in Latin-1', async ({
  musicServer,
}) => {
  for (const encoding of ['latin1', 'utf8']) {
    await fs.writeFile(
      path.join(musicServer.musicDirectory, `${encoding}.wav`),
      encodeInfoTaggedWav(RECORDS[1], encoding),
    );
  }

  const expectedRecord = { title: 'Voilà', artist: 'Zoé Marl' };
  expect(await fetchRecords(musicServer)).toMatchObject([
    expectedRecord,
    expectedRecord,
  ]);
});

test('--music serves byte ranges of a file', async ({ musicServer }) => {
  await musicServer.writeFiles(RECORDS);
  const [record] = await fetchRecords(musicServer);
  const bytes = await fs.readFile(
    path.join(musicServer.musicDirectory, record.path),
  );

  for (const [range, expectedStatus, expectedBytes] of [
    ['4-11', 206, bytes.subarray(4, 12)],
    [`${bytes.length - 5}-`, 206, bytes.subarray(-5)],
    ['-3', 206, bytes.subarray(-3)],
    [`${bytes.length}-`, 416, Buffer.alloc(0)],
  ]) {
    const response = await fetch(musicServer.url + record.fileUri, {
      headers: { range: `bytes=${range}` },
    });
    expect(response.status).toBe(expectedStatus);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(expectedBytes);
  }
});

test('--music serves nothing but audio inside its directory', async ({
  musicServer: { url, musicDirectory },
}, testInfo) => {
  const outsidePath = testInfo.outputPath('outside.wav');
  await fs.writeFile(outsidePath, synthesizeWav({ seed: 1, duration: 1 }));
  await fs.symlink(outsidePath, path.join(musicDirectory, 'link.wav'));
  await fs.symlink(testInfo.outputDir, path.join(musicDirectory, 'linked'));
  await fs.writeFile(path.join(musicDirectory, 'notes.txt'), 'text');

  expect(await fetchRecords({ url })).toEqual([null]);
  for (const relativePath of [
    'link.wav',
    'linked/outside.wav',
    'notes.txt',
    outsidePath,
    path.relative(musicDirectory, outsidePath),
  ]) {
    const response = await fetch(
      `${url}/music/files/${encodeURIComponent(relativePath)}`,
    );
    expect(response.status, relativePath).toBe(404);
  }
});
