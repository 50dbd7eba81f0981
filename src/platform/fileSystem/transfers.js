import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { formatFileUri } from './paths';

const DOWNLOAD_TIMEOUT_MS = 30000;
const DOWNLOAD_PROGRESS_INTERVAL_MS = 100;

/**
 * Calls `startTransfer(resolve, reject)`, which returns a function that cancels
 * the transfer. Rejects with an AbortError as soon as `signal` aborts.
 */
async function runTransfer(signal, startTransfer) {
  let handleAbort;
  try {
    return await new Promise((resolve, reject) => {
      const abortError = new Error('the transfer was aborted by its signal');
      abortError.name = 'AbortError';
      if (signal?.aborted) {
        throw abortError;
      }
      const cancelTransfer = startTransfer(resolve, reject);
      handleAbort = () => {
        reject(abortError);
        cancelTransfer();
      };
      signal?.addEventListener('abort', handleAbort);
    });
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}

function parseHeaders(headerText) {
  return Object.fromEntries(
    Array.from(headerText.matchAll(/^(.+?): (.*)$/gm), ([, name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
}

/**
 * Sends the file as the raw body of a PUT. Android requires a Content-Type in
 * `headers`. RNFS.uploadFiles is unsuitable: on Android it loses the status of
 * a 4xx response and cannot be cancelled.
 */
export function uploadFile({ path, url, headers, onProgress, signal }) {
  return runTransfer(signal, (resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    // Android's ProgressRequestBody counts each byte twice: singly and with its array.
    const countsPerByte = Platform.OS === 'android' ? 2 : 1;
    request.upload.onprogress = ({ loaded, total }) =>
      reportProgress(onProgress, loaded / countsPerByte, total);
    request.onload = () => {
      onProgress?.(1);
      resolve({
        status: request.status,
        headers: parseHeaders(request.getAllResponseHeaders()),
      });
    };
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.ontimeout = request.onerror;
    // React Native reads a `{ uri }` body natively.
    request.send({ uri: formatFileUri(path) });
    return () => request.abort();
  });
}

/** Writes the body of a 2xx response to `path`. */
export function downloadFile({ path, url, onProgress, signal }) {
  return runTransfer(signal, (resolve, reject) => {
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      progressInterval: DOWNLOAD_PROGRESS_INTERVAL_MS,
      // iOS reports progress only when `begin` is set.
      begin: () => onProgress?.(0),
      progress: ({ bytesWritten, contentLength }) =>
        reportProgress(onProgress, bytesWritten, contentLength),
      // After a lost connection, iOS calls this and never settles `promise`.
      resumable: () => reject(new TypeError('Network request failed')),
    });
    promise.then(({ statusCode }) => {
      onProgress?.(1);
      resolve({ status: statusCode });
    }, reject);
    return () => RNFS.stopDownload(jobId);
  });
}

function reportProgress(onProgress, byteCount, totalByteCount) {
  // totalByteCount is -1 for a response without Content-Length.
  onProgress?.(
    totalByteCount > 0 ? Math.min(1, byteCount / totalByteCount) : 0,
  );
}
