import fc from 'fast-check';
import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { renderCover } from '../../dev/server/media/renderCover';
import { synthesizeWav } from '../../dev/server/media/synthesizeWav';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 10 };
const WAV_HEADER_BYTE_COUNT = 44;
const WAV_BYTE_RATE_OFFSET = 28;

const countDistinct = (records, field) =>
  new Set(records.map(record => record[field])).size;

it('generates trackCount distinct records, the same for the same seed', () => {
  fc.assert(
    fc.property(fc.nat(500), fc.nat(), (trackCount, seed) => {
      const records = generateSourceRecords({ trackCount, seed });

      expect(records).toEqual(generateSourceRecords({ trackCount, seed }));
      for (const field of ['sourceId', 'title', 'path', 'fileUri']) {
        expect(countDistinct(records, field)).toBe(trackCount);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('generates about 11 tracks per album', () => {
  const records = generateSourceRecords({ trackCount: 5000 });

  expect(Math.round(5000 / countDistinct(records, 'album'))).toBe(11);
});

it('renders a different cover for each of the first 300 albums', () => {
  const covers = Array.from({ length: 300 }, (_, index) => renderCover(index));

  expect(new Set(covers).size).toBe(300);
  expect(covers.join('')).not.toMatch(/undefined|NaN/);
});

it.each([0.5, 3, 20])(
  'synthesises %d s of audible, unclipped audio',
  duration => {
    const wav = synthesizeWav({ seed: duration * 2, duration });
    const pcm = wav.subarray(WAV_HEADER_BYTE_COUNT);
    const samples = new Int16Array(pcm.buffer, pcm.byteOffset, pcm.length / 2);
    const peak = samples.reduce((left, right) => (left > right ? left : right));

    expect(pcm.length / wav.readUInt32LE(WAV_BYTE_RATE_OFFSET)).toBe(duration);
    expect(peak).toBeGreaterThan(4000);
    expect(peak).toBeLessThan(24000);
  },
);
