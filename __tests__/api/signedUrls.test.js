import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { startObjectStore } from '../../dev/firebase/startObjectStore';
import { createDevBucket } from '../../dev/functions/createDevBucket';
import {
  readBackupInfo,
  signDownloadUrl,
  signUpload,
} from '../../functions/backupObjects';
import { parseUploadRequest } from '../../functions/parseUploadRequest';

const UPLOAD = {
  byteCount: 3,
  expectedGeneration: null,
  ratingCount: 12,
  noteCount: 3,
};

const clock = { getTime: () => Date.now() };

let objectStore;
let clients;
let uid;
let signedUpload;

const sendUpload = ({ url, headers, method = 'PUT', body = '[1]' }) =>
  fetch(url, { method, headers, body });

beforeAll(async () => {
  objectStore = await startObjectStore({ clock });
  clients = { bucket: createDevBucket(objectStore), clock };
});

afterAll(() => objectStore.stop());

beforeEach(async () => {
  uid = randomUUID();
  signedUpload = await signUpload(clients, uid, UPLOAD);
});

describe('a signed upload', () => {
  it('stores its counts and cannot be replayed', async () => {
    const response = await sendUpload(signedUpload);

    expect((await sendUpload(signedUpload)).status).toBe(412);
    expect(await readBackupInfo(clients, uid)).toEqual({
      generation: response.headers.get('x-goog-generation'),
      createdAt: expect.any(String),
      byteCount: 3,
      ratingCount: 12,
      noteCount: 3,
    });
  });

  it.each([
    ['content-type', 'text/html'],
    ['x-goog-content-length-range', '0,999'],
    ['x-goog-if-generation-match', '1'],
    ['x-goog-meta-note-count', '4'],
    ['x-goog-meta-rating-count', '13'],
  ])('is refused with a changed %s header', async (name, value) => {
    const headers = { ...signedUpload.headers, [name]: value };
    expect((await sendUpload({ ...signedUpload, headers })).status).toBe(403);
  });

  it('is refused for another path or method', async () => {
    const url = signedUpload.url.replace(uid, 'other-uid');
    expect((await sendUpload({ ...signedUpload, url })).status).toBe(403);
    expect(
      (await sendUpload({ ...signedUpload, method: 'DELETE' })).status,
    ).toBe(403);
  });

  it.each(['[]', '[10]'])(
    'is refused when %s is not the signed size',
    async body => {
      expect((await sendUpload({ ...signedUpload, body })).status).toBe(400);
      expect(await readBackupInfo(clients, uid)).toBeNull();
    },
  );

  it('expires after five minutes', async () => {
    jest.spyOn(clock, 'getTime').mockReturnValueOnce(Date.now() + 301_000);
    expect(await (await sendUpload(signedUpload)).text()).toContain(
      'ExpiredToken',
    );
  });
});

it('binds a signed download to one generation', async () => {
  await sendUpload(signedUpload);
  const { generation } = await readBackupInfo(clients, uid);
  const url = await signDownloadUrl(clients, uid, generation);
  const nextUpload = await signUpload(clients, uid, {
    ...UPLOAD,
    expectedGeneration: generation,
  });
  const response = await sendUpload({ ...nextUpload, body: '[2]' });
  const changedUrl = url.replace(
    generation,
    response.headers.get('x-goog-generation'),
  );

  expect(await (await fetch(url)).text()).toBe('[1]');
  expect((await fetch(changedUrl)).status).toBe(403);
});

it('lets only digits or null from a request body reach a signed header', () => {
  const parseField = (field, value) => {
    try {
      return String(parseUploadRequest({ ...UPLOAD, [field]: value })[field]);
    } catch (error) {
      return error.name;
    }
  };

  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(UPLOAD)),
      fc.oneof(fc.jsonValue(), fc.integer(), fc.stringMatching(/^\d+\s?.?$/)),
      (field, value) => {
        expect(parseField(field, value)).toMatch(/^(\d+|null|RequestError)$/);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});
