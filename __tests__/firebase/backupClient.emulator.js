import { REQUEST_TIMEOUT_MS } from '../../src/api/authSession';
import { STALL_TIMEOUT_MS } from '../../src/api/backupClient';
import { MAX_FILE_BYTE_COUNT } from '../../src/lib/limits';
import {
  createDevice,
  createSignedInDevice,
  createUpload,
  expectErrorCode,
} from './support/devices';
import {
  deferNextFetch,
  disconnectNetwork,
  mockNextResponse,
} from './support/interceptFetch';

let device;
let backupClient;

async function createOtherBackupClient() {
  const otherDevice = createDevice();
  await otherDevice.accountClient.signIn(device.login);
  return otherDevice.backupClient;
}

beforeEach(async () => {
  device = await createSignedInDevice();
  ({ backupClient } = device);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('reports that a new account has no backup', async () => {
  expect(await backupClient.readBackupInfo()).toBeNull();
  await expectErrorCode(backupClient.downloadBackup(), 'no-backup');
});

it('transfers non-ASCII text and its counts to another device', async () => {
  const chunks = ['{"note":"Ágætis byrjun', ' 東京 🎧"}'];
  const onProgress = jest.fn();

  const generation = await backupClient.uploadBackup(
    createUpload({ chunks, onProgress }),
  );
  const otherClient = await createOtherBackupClient();
  const { content: text, info } = await otherClient.downloadBackup({
    onProgress,
  });

  expect(text).toBe(chunks.join(''));
  expect(info).toEqual({
    generation,
    createdAt: expect.any(Number),
    byteCount: Buffer.byteLength(text),
    ratingCount: 12,
    noteCount: 3,
  });
  expect(await otherClient.readBackupInfo()).toEqual(info);
  expect(onProgress.mock.calls.flat()).toEqual([0, 1, 0, 1]);
});

it('replaces the expected generation and deletes its temporary file', async () => {
  const expectedGeneration = await backupClient.uploadBackup(createUpload());
  await backupClient.uploadBackup(
    createUpload({ chunks: ['[2]'], expectedGeneration }),
  );

  await expectErrorCode(
    backupClient.uploadBackup(createUpload({ expectedGeneration })),
    'conflict',
  );
  expect((await backupClient.downloadBackup()).content).toBe('[2]');
  expect(device.privateFiles.size).toBe(0);
});

it('keeps a backup that another device writes during the upload', async () => {
  const otherClient = await createOtherBackupClient();
  const { uploadPrivateFile } = device.fileSystem;
  device.fileSystem.uploadPrivateFile = async options => {
    await otherClient.uploadBackup(createUpload({ chunks: ['"other"'] }));
    return uploadPrivateFile(options);
  };

  await expectErrorCode(backupClient.uploadBackup(createUpload()), 'conflict');
  expect((await backupClient.downloadBackup()).content).toBe('"other"');
});

it('returns no text when the user signs out during the download', async () => {
  await backupClient.uploadBackup(createUpload());

  const result = backupClient.downloadBackup({
    onProgress: device.accountClient.signOut,
  });

  await expectErrorCode(result, 'signed-out');
  expect(device.privateFiles.size).toBe(0);
});

describe('size limit', () => {
  it('refuses an upload before any request', async () => {
    const fetchSpy = disconnectNetwork();
    const chunks = [
      ...Array(256).fill('x'.repeat(MAX_FILE_BYTE_COUNT / 256)),
      'x',
    ];

    await expectErrorCode(
      backupClient.uploadBackup(createUpload({ chunks })),
      'too-large',
    );
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('refuses a download before the transfer', async () => {
    const downloadSpy = jest.spyOn(device.fileSystem, 'downloadPrivateFile');
    const backup = {
      generation: '1',
      createdAt: '2027-01-07T12:00:00.000Z',
      byteCount: MAX_FILE_BYTE_COUNT + 1,
      ratingCount: 0,
      noteCount: 0,
    };
    mockNextResponse(200, JSON.stringify({ url: '', backup }));

    await expectErrorCode(backupClient.downloadBackup(), 'too-large');
    expect(downloadSpy).not.toHaveBeenCalled();
  });
});

describe('function failures', () => {
  it.each([
    [429, '{"error":{"code":"quota-exceeded"}}', 'quota-exceeded'],
    [403, '<html>Forbidden</html>', 'refused'],
    [404, '<html>Not found</html>', 'refused'],
    [503, '', 'server-error'],
    [200, '<html>Wi-Fi login</html>', 'server-error'],
  ])(
    'maps status %i with body %j to %s',
    async (status, body, expectedCode) => {
      mockNextResponse(status, body);

      await expectErrorCode(
        backupClient.uploadBackup(createUpload()),
        expectedCode,
      );
      expect(device.accountClient.getAccount()).toEqual(device.account);
    },
  );

  it('retries with a new token after status 401', async () => {
    const fetchSpy = mockNextResponse(401, '');

    expect(await backupClient.readBackupInfo()).toBeNull();
    expect(fetchSpy.mock.calls[1][0]).toContain('/v1/token');
  });

  it('times out', async () => {
    const request = deferNextFetch();
    jest.useFakeTimers();

    const result = backupClient.readBackupInfo();
    await request.started;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expectErrorCode(result, 'timeout');
  });
});

describe('transfer failures', () => {
  it.each([
    ['writePrivateFile', 'file-error'],
    ['uploadPrivateFile', 'offline'],
  ])('maps a rejection of %s to %s', async (method, expectedCode) => {
    jest.spyOn(device.fileSystem, method).mockRejectedValue(new Error('EIO'));
    await expectErrorCode(
      backupClient.uploadBackup(createUpload()),
      expectedCode,
    );
  });

  it.each([
    [403, 'refused'],
    [200, 'server-error'],
  ])(
    'maps status %i without a generation to %s',
    async (status, expectedCode) => {
      device.fileSystem.uploadPrivateFile = async () => ({
        status,
        headers: {},
      });
      await expectErrorCode(
        backupClient.uploadBackup(createUpload()),
        expectedCode,
      );
    },
  );

  it('aborts a transfer only once its progress stalls', async () => {
    // Writing the temporary file waits for a timer.
    jest.useFakeTimers({ advanceTimers: true });
    const transferStarted = new Promise(resolve => {
      device.fileSystem.uploadPrivateFile = options => {
        resolve(options);
        return new Promise(() => {});
      };
    });
    const result = backupClient.uploadBackup(createUpload());
    const { onProgress, signal } = await transferStarted;

    for (const fraction of [0.1, 0.2, 0.3]) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
      onProgress(fraction);
    }
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expectErrorCode(result, 'timeout');
    expect(signal.aborted).toBe(true);
    expect(device.privateFiles.size).toBe(0);
  });
});
