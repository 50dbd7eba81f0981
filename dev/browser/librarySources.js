import { forEachInBatches, runInSlices } from '../../src/utils/tasks';
import { getMusicFileUri, getRecordsUri, parseTrackCount } from '../mediaUris';
import { createSampleRecords } from '../sampleRecords';

async function fetchUncached(url) {
  const response = await fetch(url, { cache: 'no-store', mode: 'same-origin' });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response;
}

// The response has one JSON line for each file: its record, or null.
async function streamRecords(url, { onProgress }) {
  const response = await fetchUncached(url);
  const totalCount = Number(response.headers.get('x-total-count'));
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  const records = [];
  let completedCount = 0;
  let partialLine = '';

  for (
    let chunk = await reader.read();
    !chunk.done;
    chunk = await reader.read()
  ) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop();
    completedCount += lines.length;
    await runInSlices(
      forEachInBatches(
        lines.filter(line => line !== 'null'),
        line => records.push(JSON.parse(line)),
      ),
    );
    onProgress({
      completedCount,
      totalCount,
      skippedCount: completedCount - records.length,
    });
  }
  return records;
}

function createUrlSource(recordsUrl) {
  const url = new URL(recordsUrl, location.href);
  if (url.origin !== location.origin) {
    throw new RangeError(
      `records must be a same-origin URL, received '${recordsUrl}'`,
    );
  }
  return {
    id: `records:${url.pathname}${url.search}`,
    records: async () => (await fetchUncached(url)).json(),
  };
}

function createGeneratedSource(trackCountText) {
  const trackCount = parseTrackCount(trackCountText);
  return {
    id: `generated:${trackCount}`,
    records: options => streamRecords(getRecordsUri(trackCount), options),
  };
}

/**
 * Returns `{ id, records, getFileUri? }` for the URL `parameters`. `id` names
 * the stored data of the source; `records` is as in `createFakeMediaLibrary`.
 */
export function selectLibrarySource({ parameters, musicDirectory }) {
  if (parameters.has('records')) {
    return createUrlSource(parameters.get('records'));
  }
  if (parameters.has('trackCount')) {
    return createGeneratedSource(parameters.get('trackCount'));
  }
  if (parameters.get('library') === 'empty') {
    return { id: 'empty', records: [] };
  }
  if (musicDirectory) {
    return {
      id: `music:${musicDirectory}`,
      records: options => streamRecords('/music/records', options),
      // Playback does not wait for a scan, which is slow for a large directory.
      getFileUri: async sourceId => getMusicFileUri(sourceId),
    };
  }
  return { id: 'sample', records: createSampleRecords() };
}
