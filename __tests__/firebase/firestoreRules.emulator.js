import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import {
  CALLERS,
  createRulesEnvironment,
  OWNER_UID,
} from './support/rulesEnvironment';

const QUOTA_PATH = `backupQuotas/${OWNER_UID}`;
const QUOTA = { date: '2027-01-07', uploadCount: 20 };

let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await createRulesEnvironment('firestore');
  await environment.withSecurityRulesDisabled(context =>
    context.firestore().doc(QUOTA_PATH).set(QUOTA),
  );
});

afterAll(() => environment.cleanup());

it('lets the owner read their quota', async () => {
  const firestore = environment.authenticatedContext(OWNER_UID).firestore();
  const snapshot = await assertSucceeds(firestore.doc(QUOTA_PATH).get());
  expect(snapshot.data()).toEqual(QUOTA);
});

it.each(CALLERS.slice(1))('denies a quota read by %s', (_, createContext) =>
  assertFails(createContext(environment).firestore().doc(QUOTA_PATH).get()),
);

describe.each(CALLERS)('%s', (_, createContext) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext(environment).firestore();
  });

  it('cannot list quotas', () =>
    assertFails(firestore.collection('backupQuotas').get()));

  it('cannot create a quota', () =>
    assertFails(firestore.doc('backupQuotas/other-uid').set(QUOTA)));

  it('cannot delete the quota', () =>
    assertFails(firestore.doc(QUOTA_PATH).delete()));

  it.each([{ uploadCount: 0 }, { role: 'admin' }, { plan: 'premium' }])(
    'cannot write %j to the quota',
    fields => assertFails(firestore.doc(QUOTA_PATH).update(fields)),
  );

  it.each([
    `users/${OWNER_UID}`,
    `roles/${OWNER_UID}`,
    `${QUOTA_PATH}/plans/current`,
  ])('cannot read %s or write a role or plan to it', async documentPath => {
    const reference = firestore.doc(documentPath);
    await assertFails(reference.get());
    await assertFails(reference.set({ role: 'admin', plan: 'premium' }));
  });
});
