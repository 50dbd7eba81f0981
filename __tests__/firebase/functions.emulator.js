import { FUNCTIONS_URL } from '../../dev/firebase/backendConfig';
import { requestIdToken } from '../../dev/firebase/requestIdToken';
import { handleDeleteAccount } from '../../functions/handleDeleteAccount';
import {
  consumeUploadQuota,
  DAILY_UPLOAD_LIMIT,
} from '../../functions/uploadQuota';
import { MAX_FILE_BYTE_COUNT } from '../../src/lib/limits';
import { createAdminClients } from './support/adminClients';
import { createLogin } from './support/devices';

const UPLOAD_REQUEST = {
  action: 'upload',
  byteCount: 2,
  expectedGeneration: null,
  ratingCount: 12,
  noteCount: 3,
};

const clients = createAdminClients();
const { auth, bucket, firestore } = clients;

const createUser = () => requestIdToken('signUp', createLogin());
const getQuotaDocument = ({ uid }) => firestore.doc(`backupQuotas/${uid}`);
const readQuota = async user => (await getQuotaDocument(user).get()).data();
const createClock = isoTime => ({ getTime: () => Date.parse(isoTime) });

async function callFunction({ idToken }, body, name = 'createBackupUpload') {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}

async function uploadObject(user, expectedGeneration = null) {
  const { url, headers } = await callFunction(user, {
    ...UPLOAD_REQUEST,
    expectedGeneration,
  });
  const response = await fetch(url, { method: 'PUT', headers, body: '{}' });
  return response.headers.get('x-goog-generation');
}

async function countVersions({ uid }) {
  const [files] = await bucket.getFiles({
    prefix: `backups/${uid}/`,
    versions: true,
  });
  return files.length;
}

describe.each(['createBackupUpload', 'deleteAccount'])('access to %s', name => {
  it.each([undefined, 'not-a-token'])(
    'is refused for the token %s',
    async idToken => {
      expect(
        await callFunction({ idToken }, UPLOAD_REQUEST, name),
      ).toMatchObject({
        status: 401,
        error: { code: 'unauthenticated' },
      });
    },
  );

  it('is refused for the unexpired token of a disabled user', async () => {
    const user = await createUser();
    await auth.updateUser(user.uid, { disabled: true });
    expect((await callFunction(user, UPLOAD_REQUEST, name)).status).toBe(401);
  });

  it('is refused for a GET', async () => {
    expect((await fetch(`${FUNCTIONS_URL}/${name}`)).status).toBe(405);
  });
});

describe('createBackupUpload', () => {
  it('takes the object path from the token alone', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await uploadObject(otherUser);
    const foreignFields = {
      uid: otherUser.uid,
      path: `backups/${otherUser.uid}/latest.json`,
    };

    const { url } = await callFunction(user, {
      ...UPLOAD_REQUEST,
      ...foreignFields,
    });
    const download = await callFunction(user, {
      action: 'download',
      ...foreignFields,
    });

    expect(new URL(url).pathname).toBe(
      `/${bucket.name}/backups/${user.uid}/latest.json`,
    );
    expect(download).toMatchObject({
      status: 404,
      error: { code: 'no-backup' },
    });
  });

  it.each([
    ['action', 'delete'],
    ['byteCount', 0],
    ['byteCount', '2'],
    ['expectedGeneration', undefined],
    ['expectedGeneration', 7],
    ['expectedGeneration', '1\nx-goog-acl:public-read'],
    ['ratingCount', -1],
    ['noteCount', 1.5],
    ['uploadId', 7],
    ['uploadId', `${'a'.repeat(32)}\n`],
  ])('names %s when its value is %j', async (field, value) => {
    const result = await callFunction(await createUser(), {
      ...UPLOAD_REQUEST,
      [field]: value,
    });
    expect(result.status).toBe(400);
    expect(result.error.message).toContain(field);
  });

  it('has the same size limit as the app', async () => {
    const user = await createUser();
    const getStatus = async byteCount =>
      (await callFunction(user, { ...UPLOAD_REQUEST, byteCount })).status;

    expect(await getStatus(MAX_FILE_BYTE_COUNT)).toBe(200);
    expect(await getStatus(MAX_FILE_BYTE_COUNT + 1)).toBe(413);
  });

  it('consumes quota on signed uploads only', async () => {
    const user = await createUser();
    await uploadObject(user);

    const results = await Promise.all(
      [{ action: 'info' }, { action: 'download' }, UPLOAD_REQUEST].map(body =>
        callFunction(user, body),
      ),
    );

    expect(results.map(({ status }) => status)).toEqual([200, 200, 409]);
    expect((await readQuota(user)).uploadCount).toBe(1);
  });
});

describe('consumeUploadQuota', () => {
  it('grants the last upload of a day to one of two concurrent calls', async () => {
    const user = await createUser();
    const clock = createClock('2027-01-07T23:59:59Z');
    await getQuotaDocument(user).set({
      date: '2027-01-07',
      uploadCount: DAILY_UPLOAD_LIMIT - 1,
    });

    const results = await Promise.allSettled([
      consumeUploadQuota({ firestore, clock }, user.uid),
      consumeUploadQuota({ firestore, clock }, user.uid),
    ]);

    expect(results.filter(({ reason }) => reason)).toMatchObject([
      { reason: { code: 'quota-exceeded', status: 429 } },
    ]);
    expect((await readQuota(user)).uploadCount).toBe(DAILY_UPLOAD_LIMIT);
  });

  it('resets at midnight UTC', async () => {
    const user = await createUser();
    const clock = createClock('2027-01-08T00:00:00Z');
    await getQuotaDocument(user).set({
      date: '2027-01-07',
      uploadCount: DAILY_UPLOAD_LIMIT,
    });

    await consumeUploadQuota({ firestore, clock }, user.uid);

    expect(await readQuota(user)).toEqual({
      date: '2027-01-08',
      uploadCount: 1,
    });
  });
});

describe('deleteAccount', () => {
  it("deletes every version, the quota and the user, and no other user's data", async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    await uploadObject(user, await uploadObject(user));
    await uploadObject(otherUser);
    expect(await countVersions(user)).toBe(2);

    await callFunction(user, { uid: otherUser.uid }, 'deleteAccount');

    expect(await countVersions(user)).toBe(0);
    expect(await readQuota(user)).toBeUndefined();
    expect((await callFunction(user, UPLOAD_REQUEST)).status).toBe(401);
    expect(await countVersions(otherUser)).toBe(1);
    expect((await readQuota(otherUser)).uploadCount).toBe(1);
  });

  it('deletes nothing when the sign-in is over five minutes old', async () => {
    const user = await createUser();
    await uploadObject(user);
    const token = {
      uid: user.uid,
      auth_time: Date.parse('2027-01-07T12:00:00Z') / 1000,
    };
    const clock = createClock('2027-01-07T12:05:01Z');

    await expect(
      handleDeleteAccount({ ...clients, clock }, token),
    ).rejects.toMatchObject({
      code: 'recent-sign-in-required',
    });
    expect(await countVersions(user)).toBe(1);
  });

  it('keeps the user when the backups cannot be deleted', async () => {
    const { uid } = await createUser();
    const failingBucket = {
      deleteFiles: () => Promise.reject(new Error('status 503')),
    };

    await expect(
      handleDeleteAccount(
        { ...clients, bucket: failingBucket, clock: { getTime: () => 0 } },
        { uid, auth_time: 0 },
      ),
    ).rejects.toThrow('status 503');
    expect((await auth.getUser(uid)).uid).toBe(uid);
  });
});
