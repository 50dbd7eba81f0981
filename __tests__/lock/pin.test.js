import { scryptSync } from 'node:crypto';
import fc from 'fast-check';
import * as pinRecord from '../../src/lib/lock/pinRecord';
import { createAppStore } from '../../src/store/createAppStore';
import { refreshLock } from '../../src/store/lock/deadlines';
import { LockedError } from '../../src/store/lock/guards';
import {
  pinRecordChanged,
  selectIsLockEnabled,
  selectLockoutRemainingSec,
  selectPinRecord,
  selectPinStatus,
  selectRemainingAttemptCount,
} from '../../src/store/lock/lockSlice';
import { checkStoredPin } from '../../src/store/lock/storedPin';
import {
  disableLock,
  replaceAbsentPin,
  setPin,
  unlockWithPin,
} from '../../src/store/lock/thunks';
import { replaceTables } from '../../src/store/storage/thunks';
import {
  createTestServices,
  DAY_MS,
  openStore,
} from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { getTableRows } from '../support/library';
import { deleteManifests, readStoredText } from '../support/storage';
import {
  createKeychainOnlyStore,
  createLockedStore,
  isLocked,
  PIN,
  restartApp,
  WRONG_PIN,
} from './support/lockedStore';

const { createPinRecord, verifyPin } = pinRecord;

const getLockoutSec = store => selectLockoutRemainingSec(store.getState());
const getAttemptCount = store => selectRemainingAttemptCount(store.getState());

const enterWrongPins = (store, count) =>
  Promise.all(
    Array.from({ length: count }, () =>
      store.dispatch(unlockWithPin(WRONG_PIN)),
    ),
  );

function advanceTime(
  { store, services: { clock } },
  durationMs,
  wallClockOffsetMs = 0,
) {
  clock.advanceTime(durationMs);
  clock.setTime(clock.getTime() + wallClockOffsetMs);
  store.dispatch(refreshLock());
}

describe('PIN record', () => {
  const { random } = createTestServices();

  it('salts each hash, and accepts only the exact digits', async () => {
    const record = await createPinRecord('0120', random);

    expect((await createPinRecord('0120', random)).hash).not.toBe(record.hash);
    for (const pin of ['0120', '120', '00120', '01200', '012000', '0121']) {
      expect(await verifyPin(pin, record)).toBe(pin === '0120');
    }
  });

  it('verifies with the stored parameters, and agrees with the scrypt of Node', async () => {
    const salt = '00112233445566778899aabbccddeeff';
    const cost = { N: 16, r: 2, p: 3 };
    const hash = scryptSync(PIN, Buffer.from(salt, 'hex'), 20, cost).toString(
      'hex',
    );

    expect(
      await verifyPin(PIN, { parameters: { ...cost, dkLen: 20 }, salt, hash }),
    ).toBe(true);
  });

  it.each(['123', '1234567', '12a4', '1234\n', 1234])(
    'rejects the PIN %j',
    async pin => {
      await expect(createPinRecord(pin, random)).rejects.toThrow(RangeError);
    },
  );
});

describe('settings', () => {
  it('keeps the salt and hash in the keychain and with the data, and the PIN nowhere', async () => {
    const { services } = await createLockedStore();
    const entry = await services.secureStorage.getItem('pin');
    const { salt, hash } = JSON.parse(entry);

    expect(entry).not.toContain(`"${PIN}"`);
    expect(readStoredText(services)).not.toContain(PIN);
    expect(readStoredText(services)).toMatch(new RegExp(`${salt}.*${hash}`));
  });

  it.each([
    ['setPin', setPin(WRONG_PIN)],
    ['replaceAbsentPin', replaceAbsentPin(WRONG_PIN)],
    ['disableLock', disableLock()],
  ])(
    'refuses %s after an expiry that no timer reported',
    async (_name, action) => {
      const { store, services } = await createLockedStore();
      await store.dispatch(unlockWithPin(PIN));
      services.clock.advanceTime(300000);

      await expect(store.dispatch(action)).rejects.toThrow(LockedError);
      expect(await store.dispatch(unlockWithPin(PIN))).toBe(true);
    },
  );

  it('counts an unlock from the entry of the PIN, however long the check is suspended', async () => {
    const { store, services } = await createLockedStore();
    jest.spyOn(pinRecord, 'verifyPin').mockImplementationOnce(async () => {
      services.clock.advanceTime(300000);
      return true;
    });

    await store.dispatch(unlockWithPin(PIN));

    expect(isLocked(store)).toBe(true);
  });

  it('leaves the lock off when the keychain write fails', async () => {
    const services = createTestServices();
    const store = await openStore(services);
    jest
      .spyOn(services.secureStorage, 'setItem')
      .mockRejectedValue(new Error('keystore failure'));

    await expect(store.dispatch(setPin(PIN))).rejects.toThrow(
      'couldn’t be saved',
    );
    expect(selectIsLockEnabled(store.getState())).toBe(false);
  });

  it('keeps the lock on when a restore replaces the tables', async () => {
    const { store } = await createLockedStore();

    await store.dispatch(replaceTables({ tables: store.getState().tables }));

    expect(isLocked(store)).toBe(true);
  });
});

describe('unlock', () => {
  it.each([0, -1000, -DAY_MS])(
    'lasts 5 minutes with the wall clock moved by %i ms',
    async offsetMs => {
      const app = await createLockedStore();
      await app.store.dispatch(unlockWithPin(PIN));

      advanceTime(app, 299999, offsetMs);
      expect(isLocked(app.store)).toBe(false);
      advanceTime(app, 1);
      expect(isLocked(app.store)).toBe(true);
    },
  );

  it('ends when only the wall clock has passed 5 minutes', async () => {
    const app = await createLockedStore();
    await app.store.dispatch(unlockWithPin(PIN));

    advanceTime(app, 0, 300000);

    expect(isLocked(app.store)).toBe(true);
  });

  it('ends on restart', async () => {
    const { store, services } = await createLockedStore();
    await store.dispatch(unlockWithPin(PIN));

    expect(isLocked(await restartApp(services))).toBe(true);
  });
});

describe('lockout', () => {
  it('accepts a correct fifth attempt and resets the count', async () => {
    const { store, services } = await createLockedStore();
    await enterWrongPins(store, 4);

    expect(await store.dispatch(unlockWithPin(PIN))).toBe(true);
    const restartedStore = await restartApp(services);
    expect(getAttemptCount(restartedStore)).toBe(5);
    expect(getLockoutSec(restartedStore)).toBe(0);
  });

  it('stores an attempt before verifying it', async () => {
    const { store, services } = await createLockedStore();
    // A record without a salt aborts the check, as the end of the process would.
    store.dispatch(pinRecordChanged({ lockId: 'other' }));

    await expect(store.dispatch(unlockWithPin(PIN))).rejects.toThrow();

    expect(getAttemptCount(await restartApp(services))).toBe(4);
  });

  it('refuses even the correct PIN for 60 s, however the wall clock is set', async () => {
    const app = await createLockedStore();
    const { store } = app;
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 0, max: 59999 }),
        fc.integer({ min: -DAY_MS, max: DAY_MS }),
        async (elapsedMs, offsetMs) => {
          await enterWrongPins(store, 7);
          expect(getLockoutSec(store)).toBe(60);

          advanceTime(app, elapsedMs, offsetMs);
          advanceTime(app, 59999 - elapsedMs);
          expect(getLockoutSec(store)).toBe(1);
          expect(await store.dispatch(unlockWithPin(PIN))).toBe(false);

          advanceTime(app, 1);
          expect(await store.dispatch(unlockWithPin(PIN))).toBe(true);
        },
      ),
      { seed: 7, numRuns: 10 },
    );
  });

  it.each([
    [0, 40],
    [-DAY_MS, 60],
  ])(
    'continues after a restart with the wall clock moved by %i ms',
    async (offsetMs, expectedSec) => {
      const { store: firstStore, services } = await createLockedStore();
      await enterWrongPins(firstStore, 3);
      await enterWrongPins(await restartApp(services), 2);
      services.clock.setTime(services.clock.getTime() + 20000 + offsetMs);

      const store = await restartApp(services);
      expect(getLockoutSec(store)).toBe(expectedSec);

      advanceTime({ store, services }, 30000);
      expect(getLockoutSec(await restartApp(services))).toBe(expectedSec - 30);
    },
  );
});

describe('lockout with full storage', () => {
  it('continues after a restart, also once space is freed', async () => {
    const { store, services } = await createLockedStore();
    const failures = injectFailures([[services.keyValueStorage, 'set']]);
    await enterWrongPins(store, 3);
    await enterWrongPins(await restartApp(services), 2);
    services.clock.advanceTime(20000);

    expect(getLockoutSec(await restartApp(services))).toBe(40);
    failures.restoreMethods();
    expect(getLockoutSec(await restartApp(services))).toBe(40);
    expect(await services.secureStorage.getItem('pinAttempts')).toBeNull();
  });

  it('starts at launch when the keychain is full too, and then accepts the PIN', async () => {
    const { store: firstStore, services } = await createLockedStore();
    injectFailures([
      [services.keyValueStorage, 'set'],
      [services.secureStorage, 'setItem'],
    ]);
    await enterWrongPins(firstStore, 5);

    const store = await openStore(services);

    expect(await store.dispatch(unlockWithPin(PIN))).toBe(false);
    advanceTime({ store, services }, 60000);
    expect(await store.dispatch(unlockWithPin(PIN))).toBe(true);
  });
});

describe('the two copies of the PIN record', () => {
  async function expectOnlyPin(services, expectedPin, otherPin) {
    const store = await restartApp(services);
    await expect(store.dispatch(replaceAbsentPin(otherPin))).rejects.toThrow(
      LockedError,
    );
    expect(await store.dispatch(unlockWithPin(otherPin))).toBe(false);
    expect(await store.dispatch(unlockWithPin(expectedPin))).toBe(true);
  }

  it.each([
    ['is empty', ({ secureStorage }) => secureStorage.removeItem('pin')],
    [
      'is unreadable',
      ({ secureStorage }) => injectFailures([[secureStorage, 'getItem']]),
    ],
    [
      'holds the PIN of another install',
      async ({ random, secureStorage }) =>
        secureStorage.setItem(
          'pin',
          JSON.stringify(await createPinRecord(WRONG_PIN, random)),
        ),
    ],
  ])(
    'require the data’s PIN when the keychain %s',
    async (_name, changeKeychain) => {
      const { services } = await createLockedStore();
      await changeKeychain(services);
      await expectOnlyPin(services, PIN, WRONG_PIN);
    },
  );

  it('keep a changed PIN when older data returns', async () => {
    const { store, services } = await createLockedStore();
    const oldRecord = selectPinRecord(store.getState());
    await store.dispatch(unlockWithPin(PIN));
    await store.dispatch(setPin('2580'));

    store.dispatch(pinRecordChanged(oldRecord));

    await expectOnlyPin(services, '2580', PIN);
  });

  it('are each restored from the other at launch', async () => {
    const { services } = await createKeychainOnlyStore();
    const expectedEntry = await services.secureStorage.getItem('pin');

    await restartApp(services);
    await services.secureStorage.removeItem('pin');
    await restartApp(services);

    expect(await services.secureStorage.getItem('pin')).toBe(expectedEntry);
  });
});

describe('keychain at launch', () => {
  it('clears an entry left by an earlier install', async () => {
    const { secureStorage } = (await createLockedStore()).services;

    const store = await restartApp(createTestServices({ secureStorage }));

    expect(isLocked(store)).toBe(false);
    expect(await secureStorage.getItem('pin')).toBeNull();
  });

  it('stays locked on a read error, without counting attempts or accepting a new PIN', async () => {
    const { services } = await createKeychainOnlyStore();
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('keystore failure'));
    const store = await restartApp(services);

    expect(selectPinStatus(store.getState())).toBe('unreadable');
    expect(await store.dispatch(unlockWithPin(PIN))).toBe(false);
    await expect(store.dispatch(replaceAbsentPin(WRONG_PIN))).rejects.toThrow(
      LockedError,
    );
    expect(isLocked(store)).toBe(true);
    expect(getAttemptCount(store)).toBe(5);
  });

  it('accepts a new PIN and keeps the data when no record exists', async () => {
    const { services } = await createKeychainOnlyStore();
    await services.secureStorage.removeItem('pin');
    const store = await restartApp(services);
    expect(isLocked(store)).toBe(true);

    await store.dispatch(replaceAbsentPin('2580'));

    const restartedStore = await restartApp(services);
    expect(await restartedStore.dispatch(unlockWithPin('2580'))).toBe(true);
    expect(getTableRows(restartedStore, 'notes')).toHaveLength(1);
  });

  it('keeps a lockout across a restart while storage is unreadable', async () => {
    const { services } = await createLockedStore();
    deleteManifests(services);
    await enterWrongPins(createAppStore(services), 3);
    await enterWrongPins(createAppStore(services), 2);

    const store = createAppStore(services);

    expect(await store.dispatch(unlockWithPin(PIN))).toBe(false);
    expect(getLockoutSec(store)).toBe(60);
  });

  it('stays locked when unreadable storage has lost the lock flag', async () => {
    const { services } = await createLockedStore();
    deleteManifests(services);
    const store = createAppStore(services);

    await store.dispatch(checkStoredPin());

    expect(isLocked(store)).toBe(true);
    expect(await store.dispatch(unlockWithPin(PIN))).toBe(true);
  });
});
