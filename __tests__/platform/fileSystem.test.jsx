import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { NativeModules, Platform } from 'react-native';
import { readBytes, readText } from '../../src/lib/files/readFile';
import { installFileModule } from './support/fakeFileModule';

const { nativeModule, listFiles } = installFileModule();
const picker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  writeDocuments: jest.fn(),
};
NativeModules.RNDocumentPicker = picker;
const {
  createFileSystem,
} = require('../../src/platform/fileSystem/createFileSystem');

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const fileSystem = createFileSystem();

function queuePickedFile(name, text) {
  const inbox = `${nativeModule.RNFSTemporaryDirectoryPath}/app.verso.player-Inbox`;
  fs.mkdirSync(inbox);
  fs.writeFileSync(`${inbox}/${name}`, text);
  const uri = pathToFileURL(`${inbox}/${name}`).href;
  picker.pick.mockResolvedValue([{ uri, name, size: Buffer.byteLength(text) }]);
}

beforeEach(() => {
  picker.keepLocalCopy.mockImplementation(async ({ files: [file] }) => {
    const directory = fs.mkdtempSync(
      `${nativeModule.RNFSCachesDirectoryPath}/`,
    );
    const localUrl = pathToFileURL(`${directory}/${file.fileName}`);
    fs.renameSync(new URL(file.uri), localUrl);
    return [{ status: 'success', localUri: localUrl.href }];
  });
});
afterEach(() => jest.restoreAllMocks());

describe('private files', () => {
  it('round-trips any chunks', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.string({ unit: 'grapheme' })),
        async chunks => {
          await fileSystem.writePrivateFile('a.json', chunks);

          expect(
            await readText(await fileSystem.openPrivateFile('a.json')),
          ).toBe(chunks.join(''));
        },
      ),
      { seed: 8, numRuns: 50 },
    ));

  it('keeps multi-byte characters intact across write blocks', async () => {
    const chunks = ['x', '夜道🎵é'.repeat(60000), 'y'];

    await fileSystem.writePrivateFile('a.json', chunks);

    const text = await readText(await fileSystem.openPrivateFile('a.json'));
    expect(text === chunks.join('')).toBe(true);
  });

  it('gives the Android system backup one file, which a new install finds and a wipe deletes', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    for (const name of ['old.txt', 'new.txt']) {
      await fileSystem.writePrivateFile(name, [name]);
      await fileSystem.setSystemBackupFile(name);
    }
    fs.rmSync(`${nativeModule.RNFSDocumentDirectoryPath}/private`, {
      recursive: true,
    });

    expect(listFiles()).toEqual(['Documents/systemBackup/new.txt']);
    expect(await fileSystem.listPrivateFiles()).toEqual([
      { name: 'new.txt', byteCount: 7 },
    ]);
    expect(await readText(await fileSystem.openPrivateFile('new.txt'))).toBe(
      'new.txt',
    );

    await fileSystem.deleteAllPrivateFiles();
    expect(listFiles()).toEqual([]);
  });

  it('writes one file, in a directory excluded from backups', async () => {
    const mkdir = jest.spyOn(nativeModule, 'mkdir');

    await fileSystem.writePrivateFile('a.json', ['old']);
    await fileSystem.writePrivateFile('a.json', ['new']);

    expect(listFiles()).toEqual(['Library/private/files/a.json']);
    expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/\/files$/), {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it.each([
    ['writeFile', '.partial'],
    ['appendFile', '.partial'],
    ['moveFile', 'a.json'],
    ['moveFile', '.partial'],
  ])('keeps the old content when %s fails for %s', async (method, suffix) => {
    await fileSystem.writePrivateFile('a.json', ['old']);
    const originalMethod = nativeModule[method];
    const spy = jest
      .spyOn(nativeModule, method)
      .mockImplementation((path, ...rest) =>
        path.endsWith(suffix)
          ? Promise.reject(new Error('ENOSPC'))
          : originalMethod(path, ...rest),
      );

    await expect(
      fileSystem.writePrivateFile('a.json', ['new']),
    ).rejects.toThrow('ENOSPC');
    expect(await readText(await fileSystem.openPrivateFile('a.json'))).toBe(
      'old',
    );

    spy.mockRestore();
    await fileSystem.deletePrivateFile('a.json');
    expect(listFiles()).toEqual([]);
  });

  it('reads an absent file as null and deletes it without an error', async () => {
    await fileSystem.deletePrivateFile('a.json');

    expect(await fileSystem.openPrivateFile('a.json')).toBeNull();
  });

  it('deletes all private files and unread picked copies', async () => {
    await fileSystem.writePrivateFile('a.json', ['a']);
    queuePickedFile('backup.json', '{}');
    await fileSystem.pickFile();
    fs.writeFileSync(`${nativeModule.RNFSTemporaryDirectoryPath}/other`, '');

    await fileSystem.deleteAllPrivateFiles();

    expect(listFiles()).toEqual(['tmp/other']);
  });
});

describe('pickFile', () => {
  it('reads the text without its byte order mark and deletes the copy', async () => {
    queuePickedFile('my ratings.csv', '\ufeffZoë');

    const file = await fileSystem.pickFile();

    expect(file).toMatchObject({ name: 'my ratings.csv', byteCount: 7 });
    expect(await readText(file)).toBe('Zoë');
    expect(listFiles()).toEqual([]);
  });

  it.each([
    ['Latin-1 text', Buffer.from('Très bien', 'latin1')],
    ['a truncated character', Buffer.from('Zoë').subarray(0, -1)],
  ])('refuses %s and deletes the copy', async (_description, bytes) => {
    queuePickedFile('a.csv', bytes);

    await expect(readText(await fileSystem.pickFile())).rejects.toThrow(
      'isn’t UTF-8',
    );
    expect(listFiles()).toEqual([]);
  });

  it('reads the bytes of a file of several blocks', async () => {
    const bytes = Buffer.from(
      Array.from({ length: 150_000 }, (_, index) => index % 251),
    );
    queuePickedFile('a.xlsx', bytes);

    expect(bytes.equals(await readBytes(await fileSystem.pickFile()))).toBe(
      true,
    );
  });

  it('tells an empty file on Android from a failed copy', async () => {
    queuePickedFile('a.csv', '');
    const readAfterError = async copyError => {
      picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
      return readText(await fileSystem.pickFile());
    };

    expect(
      await readAfterError('No data was copied to the destination file'),
    ).toBe('');
    await expect(readAfterError('ENOSPC')).rejects.toThrow('ENOSPC');
  });

  it('returns null on cancellation and rejects on another error', async () => {
    picker.pick
      .mockRejectedValueOnce(CANCELLATION)
      .mockRejectedValueOnce(new Error('no activity'));

    expect(await fileSystem.pickFile()).toBeNull();
    await expect(fileSystem.pickFile()).rejects.toThrow('no activity');
  });
});

describe('saveFile', () => {
  const file = {
    name: 'My list.csv',
    mimeType: 'text/csv',
    chunks: ['é', 'a'],
  };

  it('exports a file with the given name and deletes the source', async () => {
    let savedFile;
    picker.writeDocuments.mockImplementation(async ({ sourceUris: [uri] }) => {
      savedFile = { uri, text: fs.readFileSync(new URL(uri), 'utf8') };
      return [{ uri, error: null }];
    });

    expect(await fileSystem.saveFile(file)).toBe(true);
    expect(savedFile).toEqual({
      uri: expect.stringMatching(/\/My%20list\.csv$/),
      text: 'éa',
    });
    expect(listFiles()).toEqual([]);
  });

  it('returns false on cancellation', async () => {
    picker.writeDocuments.mockRejectedValue(CANCELLATION);

    expect(await fileSystem.saveFile(file)).toBe(false);
    expect(listFiles()).toEqual([]);
  });

  it('rejects when the picker reports a write error', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(fileSystem.saveFile(file)).rejects.toThrow('No output stream');
  });
});
