import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { NativeModules } from 'react-native';

/**
 * Installs a stand-in for the native half of react-native-fs, backed by a
 * temporary directory that each test gets empty. Call it before the library is
 * required. Where the platforms differ, it has the stricter behaviour.
 */
export function installFileModule() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'verso '));
  const directories = {
    RNFSCachesDirectoryPath: `${rootDirectory}/Caches`,
    RNFSDocumentDirectoryPath: `${rootDirectory}/Documents`,
    RNFSLibraryDirectoryPath: `${rootDirectory}/Library`,
    RNFSTemporaryDirectoryPath: `${rootDirectory}/tmp`,
  };
  const deleteRoot = () =>
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  beforeEach(() => {
    deleteRoot();
    Object.values(directories).forEach(directory =>
      fs.mkdirSync(directory, { recursive: true }),
    );
  });
  afterAll(deleteRoot);

  NativeModules.RNFSManager = {
    ...directories,
    exists: async filePath => fs.existsSync(filePath),
    mkdir: async directory => fs.mkdirSync(directory, { recursive: true }),
    unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
    writeFile: async (filePath, content) =>
      fs.writeFileSync(filePath, content, 'base64'),
    appendFile: async (filePath, content) =>
      fs.appendFileSync(filePath, content, 'base64'),
    stat: async filePath => ({ size: fs.statSync(filePath).size }),
    async read(filePath, length, position) {
      const bytes = fs.readFileSync(filePath);
      if (position >= bytes.length) {
        throw new Error(`position ${position} is past the last byte`);
      }
      return bytes.toString('base64', position, position + length);
    },
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(sourcePath, destinationPath),
    async moveFile(sourcePath, destinationPath) {
      fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
      fs.rmSync(sourcePath);
    },
    readDir: async directory =>
      fs.readdirSync(directory).map(name => ({
        name,
        path: `${directory}/${name}`,
        size: fs.statSync(`${directory}/${name}`).size,
      })),
    downloadFile() {},
    stopDownload() {},
    addListener() {},
    removeListeners() {},
  };

  return {
    nativeModule: NativeModules.RNFSManager,
    /** Returns the path of every file, relative to the temporary directory. */
    listFiles: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true })
        .filter(name => fs.statSync(path.join(rootDirectory, name)).isFile()),
  };
}
