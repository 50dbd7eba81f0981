import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import { installFileModule } from './support/fakeFileModule';

const VIEW_TAG = 7;

const { nativeModule, listFiles } = installFileModule();
const open = jest.fn();
const captureRef = jest.fn();
Object.assign(NativeModules, {
  RNDocumentPicker: {},
  RNViewShot: { captureRef },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open },
});
const { createSharing } = require('../../src/platform/createSharing');
const {
  createFileSystem,
} = require('../../src/platform/fileSystem/createFileSystem');

/** Shares a capture that holds `content`, cancels the sheet, and returns the shared path. */
async function shareCapture(content) {
  captureRef.mockImplementation(async () => {
    const path = `${nativeModule.RNFSTemporaryDirectoryPath}/capture.png`;
    fs.writeFileSync(path, content);
    // Android resolves to a URI, and iOS to a path.
    return Platform.OS === 'android' ? pathToFileURL(path).href : path;
  });
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await createSharing().shareImage({ title: 'AC/DC', view: VIEW_TAG });
  const [{ url, urls }] = open.mock.lastCall;
  return fileURLToPath(Platform.OS === 'android' ? url : urls[0]);
}

afterEach(() => jest.restoreAllMocks());

it.each(['ios', 'android'])(
  'shares each image on %s from a new path in the cache, and keeps the last until a wipe',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const firstPath = await shareCapture('first');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

    const secondPath = await shareCapture('second');

    expect(captureRef).toHaveBeenLastCalledWith(
      VIEW_TAG,
      expect.objectContaining({ format: 'png', result: 'tmpfile' }),
    );
    expect(secondPath).not.toBe(firstPath);
    expect(secondPath).toContain(nativeModule.RNFSCachesDirectoryPath);
    expect(fs.readFileSync(secondPath, 'utf8')).toBe('second');
    expect(listFiles()).toHaveLength(1);
    await createFileSystem().deleteAllPrivateFiles();
    expect(listFiles()).toEqual([]);
  },
);

it('deletes a capture that it cannot move', async () => {
  jest.spyOn(nativeModule, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(shareCapture('image')).rejects.toThrow('ENOSPC');

  expect(listFiles()).toEqual([]);
});
