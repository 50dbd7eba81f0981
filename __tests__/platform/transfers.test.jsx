import fs from 'node:fs';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { readText } from '../../src/lib/files/readFile';
import { installFileModule } from './support/fakeFileModule';

const { nativeModule, listFiles } = installFileModule();
NativeModules.RNDocumentPicker = {};
// The Jest preset does not install this React Native global.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const {
  createFileSystem,
} = require('../../src/platform/fileSystem/createFileSystem');

const REQUEST_ID = 1;
const name = 'backup.json';
const url = 'https://storage.invalid/latest.json?X-Goog-Credential=a%2Fb';
const headers = {
  'content-type': 'application/json',
  'x-goog-if-generation-match': '0',
};
const fileSystem = createFileSystem();

beforeEach(async () => {
  await fileSystem.writePrivateFile(name, ['old']);
});
afterEach(() => jest.restoreAllMocks());

describe('uploadPrivateFile', () => {
  const { sendRequest, abortRequest } = NativeModules.Networking;
  const emitNetworkEvent = (eventName, ...values) =>
    DeviceEventEmitter.emit(eventName, [REQUEST_ID, ...values]);

  function mockNetwork(handleRequest) {
    sendRequest.mockReset().mockImplementation((request, setRequestId) => {
      setRequestId(REQUEST_ID);
      setImmediate(handleRequest);
    });
  }

  it.each([200, 412])(
    'sends the file with exactly the given headers and returns status %i',
    async status => {
      mockNetwork(() => {
        emitNetworkEvent('didSendNetworkData', 1, 4);
        emitNetworkEvent('didReceiveNetworkResponse', status, {
          'X-Goog-Generation': '17',
          Date: 'Thu, 07 Jan 2027 21:14:00 GMT',
        });
        emitNetworkEvent('didCompleteNetworkResponse', null, false);
      });
      const onProgress = jest.fn();

      const response = await fileSystem.uploadPrivateFile({
        name,
        url,
        headers,
        onProgress,
      });

      const [request] = sendRequest.mock.lastCall;
      expect(request).toMatchObject({
        method: 'PUT',
        url,
        withCredentials: false,
      });
      expect(request.headers).toEqual(headers);
      expect(fs.readFileSync(new URL(request.data.uri), 'utf8')).toBe('old');
      expect(response).toEqual({
        status,
        headers: {
          'x-goog-generation': '17',
          date: 'Thu, 07 Jan 2027 21:14:00 GMT',
        },
      });
      expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
    },
  );

  it('corrects the doubled byte count of Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await fileSystem.writePrivateFile(name, ['four']);
    mockNetwork(() => {
      emitNetworkEvent('didSendNetworkData', 4, 4);
      emitNetworkEvent('didReceiveNetworkResponse', 200, {});
      emitNetworkEvent('didCompleteNetworkResponse', null, false);
    });
    const onProgress = jest.fn();

    await fileSystem.uploadPrivateFile({ name, url, headers, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it.each([false, true])(
    'rejects on a network error with isTimeout %s',
    async isTimeout => {
      mockNetwork(() =>
        emitNetworkEvent('didCompleteNetworkResponse', 'failed', isTimeout),
      );

      await expect(
        fileSystem.uploadPrivateFile({ name, url, headers }),
      ).rejects.toThrow(TypeError);
    },
  );

  it('cancels the request when the signal aborts, and sends none after', async () => {
    const controller = new AbortController();
    const options = { name, url, headers, signal: controller.signal };
    mockNetwork(() => controller.abort());

    for (let attempt = 0; attempt < 2; attempt += 1) {
      await expect(fileSystem.uploadPrivateFile(options)).rejects.toMatchObject(
        { name: 'AbortError' },
      );
    }

    expect(abortRequest).toHaveBeenCalledWith(REQUEST_ID);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('rejects when the file is absent', async () => {
    await expect(
      fileSystem.uploadPrivateFile({ name: 'absent', url, headers }),
    ).rejects.toThrow("'absent' does not exist");
  });
});

describe('downloadPrivateFile', () => {
  /** `getResult` runs halfway through a download that has written 'new'. */
  function mockDownload(getResult) {
    jest
      .spyOn(nativeModule, 'downloadFile')
      .mockImplementation(async ({ jobId, toFile }) => {
        await fs.promises.writeFile(toFile, 'new');
        DeviceEventEmitter.emit('DownloadBegin', { jobId });
        DeviceEventEmitter.emit('DownloadProgress', {
          jobId,
          bytesWritten: 2,
          contentLength: 4,
        });
        return getResult(jobId) ?? new Promise(() => {});
      });
  }

  async function expectOnlyContent(expectedText) {
    expect(await readText(await fileSystem.openPrivateFile(name))).toBe(
      expectedText,
    );
    expect(listFiles()).toHaveLength(1);
  }

  it.each([
    [200, 'new'],
    [404, 'old'],
  ])('with status %i leaves the %s content', async (status, expectedText) => {
    mockDownload(() => ({ statusCode: status }));
    const onProgress = jest.fn();

    expect(
      await fileSystem.downloadPrivateFile({ name, url, onProgress }),
    ).toEqual({ status });

    await expectOnlyContent(expectedText);
    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  it('rejects when iOS reports a lost connection as resumable', async () => {
    mockDownload(jobId =>
      DeviceEventEmitter.emit('DownloadResumable', { jobId }),
    );

    await expect(fileSystem.downloadPrivateFile({ name, url })).rejects.toThrow(
      TypeError,
    );
    await expectOnlyContent('old');
  });

  it('stops the download when the signal aborts', async () => {
    const controller = new AbortController();
    const stopDownload = jest.spyOn(nativeModule, 'stopDownload');
    mockDownload(() => controller.abort());

    await expect(
      fileSystem.downloadPrivateFile({ name, url, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });

    expect(stopDownload).toHaveBeenCalledTimes(1);
    await expectOnlyContent('old');
  });
});
